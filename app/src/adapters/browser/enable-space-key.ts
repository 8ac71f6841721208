/** react-native-web presses only buttons on Space, but keyboard users expect it to select these controls too. */
export function enableSpaceKey(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement)) return;
    if (!target.matches('[role=checkbox], [role=radio], [role=tab]')) return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
