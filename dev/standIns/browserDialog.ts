/** Stands in for a system sheet that asks the user to choose, such as the store's payment sheet. */
import type { ChooseOption } from './localBilling';

const DIALOG_STYLE = 'width: 220px; border: 0; border-radius: 16px; font: 15px system-ui; text-align: center';
const BUTTON_STYLE = 'display: block; width: 100%; min-height: 44px; margin-top: 8px; font: inherit';

export const chooseInDialog: ChooseOption = (title, options) => {
  const dialog = document.createElement('dialog');
  dialog.textContent = title;
  dialog.ariaLabel = title;
  dialog.style.cssText = DIALOG_STYLE;
  for (const label of [...options, 'Cancel']) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = label;
    button.style.cssText = BUTTON_STYLE;
    button.addEventListener('click', () => dialog.close(label));
  }
  document.body.appendChild(dialog).showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(options.find((option) => option === dialog.returnValue) ?? null);
    });
  });
};
