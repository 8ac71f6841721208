import { LIST_CELL_TEST_ID } from '../../ui';

const MAX_FOCUS_HISTORY_LENGTH = 100;

let focusHistory: HTMLElement[] = [];

function recordFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const earlierElements = focusHistory.filter((element) => element.isConnected && element !== target);
  focusHistory = [target, ...earlierElements].slice(0, MAX_FOCUS_HISTORY_LENGTH);
}

/** When Back removes the focused control, Tab continues from the control that opened the screen. */
function restoreLostFocus(): void {
  if (focusHistory[0]?.isConnected) return;
  // `focus` has no effect on an element that is hidden or removed.
  for (const element of focusHistory) if (document.activeElement === document.body) element.focus();
}

/** FlashList keeps its cells in recycling order, so Tab would skip rows and leave a list before its end. */
function sortListCells(): void {
  const cells = [...document.querySelectorAll<HTMLElement>(`[data-testid=${LIST_CELL_TEST_ID}]`)];
  cells.sort((first, second) => first.offsetTop - second.offsetTop || first.offsetLeft - second.offsetLeft);
  // Moving the focused cell would blur it, so its siblings move around it.
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const focusedCell = cells[focusedIndex];
  cells.forEach((cell, index) => {
    if (index < focusedIndex && cell.parentElement === focusedCell?.parentElement) focusedCell.before(cell);
    else if (cell !== focusedCell) cell.parentElement?.append(cell);
  });
}

/** react-native-web presses only buttons on Space, but keyboard users expect it to select these controls too. */
function pressOnSpace(event: KeyboardEvent): void {
  const { repeat, target } = event;
  if (!(target instanceof HTMLElement) || !target.matches('[role=checkbox], [role=radio], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

export function enableKeyboardSupport(): void {
  document.addEventListener('focusin', recordFocus);
  // In the capture phase, because a text input stops its key events from bubbling.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === ' ') pressOnSpace(event);
      if (event.key !== 'Tab') return;
      restoreLostFocus();
      sortListCells();
    },
    { capture: true },
  );
}
