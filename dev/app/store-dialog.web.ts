export function showStoreDialog<Choice extends string>(
  message: string,
  choices: Choice[],
): Promise<Choice | undefined> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Stand-in store';
  dialog.textContent = `Stand-in store: ${message}`;
  dialog.style.cssText =
    'display: grid; gap: 12px; margin-bottom: 16px; padding: 24px; border: 0; border-radius: 16px; font: 16px system-ui';

  for (const choice of choices) {
    const button = document.createElement('button');
    button.textContent = choice;
    button.style.cssText = 'min-height: 44px; font: inherit';
    button.onclick = () => dialog.close(choice);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find((choice) => choice === dialog.returnValue));
    };
  });
}
