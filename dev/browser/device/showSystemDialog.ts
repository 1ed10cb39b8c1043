import { createDomElement } from './createDomElement';

interface SystemDialogOptions {
  title: string;
  content: Node | string;
  confirmLabel?: string;
  dismissLabel: string;
}

/** Shows a modal prompt above the app. Resolves to true when the user confirms it. */
export function showSystemDialog(options: SystemDialogOptions): Promise<boolean> {
  const form = createDomElement(
    'form',
    { method: 'dialog' },
    createDomElement('h2', {}, options.title),
    createDomElement('p', {}, options.content),
  );
  if (options.confirmLabel) {
    form.append(createDomElement('button', { value: 'confirm' }, options.confirmLabel));
  }
  form.append(createDomElement('button', { formNoValidate: true }, options.dismissLabel));

  const dialog = createDomElement(
    'dialog',
    { className: 'system-dialog', ariaLabel: options.title },
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
