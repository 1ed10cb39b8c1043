/* The browser's stand-ins for system prompts and notification banners. */
.system-dialog,
.system-banner {
  box-sizing: border-box;
  width: min(340px, calc(100vw - 24px));
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: Canvas;
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  color: CanvasText;
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog form,
.system-dialog label,
.system-banner {
  display: grid;
  gap: 8px;
}

.system-dialog h2,
.system-dialog p {
  margin: 0;
  font-size: inherit;
  white-space: pre-wrap;
}

.system-dialog button,
.system-dialog input,
.system-date-input {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  font:
    15px system-ui,
    sans-serif;
}

.system-banner {
  position: fixed;
  inset: 12px 0 auto;
  z-index: 10000;
  margin: auto;
  text-align: start;
}
