/**
 * react-native-web renders a `Modal` as a dialog, which needs a name, and the dropdown library
 * passes no props to its own. This names the dialog after its list when it takes the focus.
 */
export function installModalNames(): void {
  document.addEventListener('focusin', () => {
    const modal = document.activeElement?.closest('[aria-modal]:not(#root *)');
    const list = modal?.querySelector('[role=group], [role=radiogroup]');
    if (modal && list) modal.ariaLabel = list.ariaLabel;
  });
}
