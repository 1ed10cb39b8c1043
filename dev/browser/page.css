@font-face {
  font-family: 'DMSans-Regular';
  src: url('../../mobile/assets/fonts/DMSans-Regular.ttf');
}

@font-face {
  font-family: 'DMSans-Medium';
  src: url('../../mobile/assets/fonts/DMSans-Medium.ttf');
}

@font-face {
  font-family: 'DMSans-SemiBold';
  src: url('../../mobile/assets/fonts/DMSans-SemiBold.ttf');
}

@font-face {
  font-family: 'DMSans-Bold';
  src: url('../../mobile/assets/fonts/DMSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Native text inputs have no focus ring; the app draws its own. */
#root input,
#root textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

/* A native screen keeps its layout below another one; `display: none` would collapse its lists. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A native view that moves by a transform is composited, not painted again. */
#root [data-testid='lifted-item'] {
  will-change: transform;
}
