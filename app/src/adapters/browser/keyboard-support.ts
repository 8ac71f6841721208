import { LIST_CELL_TEST_ID } from '../../ui';

const MAX_FOCUS_HISTORY_LENGTH = 100;
/** The navigators set `aria-hidden` on every screen except the current one. */
const VISIBLE_SELECTOR = ':not([aria-hidden=true] *)';

let focusHistory: HTMLElement[] = [];
let screenTitle: HTMLElement | null = null;
let isUsingKeyboard = false;

function recordFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const earlierElements = focusHistory.filter((element) => element.isConnected && element !== target);
  focusHistory = [target, ...earlierElements].slice(0, MAX_FOCUS_HISTORY_LENGTH);
}

/** True if the focused control was removed, as Approve is after it succeeds. */
const isFocusLost = () => document.activeElement === document.body && focusHistory[0]?.isConnected === false;

/** After a navigation or a lost focus, focuses the control last used on the current screen, or else its title. */
function restoreKeyboardFocus(): void {
  const previousTitle = screenTitle;
  screenTitle = document.querySelector<HTMLElement>(`[role=main] [role=heading]${VISIBLE_SELECTOR}`);
  if (!isUsingKeyboard || !screenTitle) return;
  if (screenTitle === previousTitle && !isFocusLost()) return;

  screenTitle.tabIndex = -1;
  screenTitle.style.outline = 'none';
  const usedControls = focusHistory.filter((element) => element.matches(VISIBLE_SELECTOR));
  for (const element of [...usedControls, screenTitle]) {
    // `focus` has no effect on an element that is hidden, disabled or removed.
    element.focus({ preventScroll: true });
    if (document.activeElement === element) return;
  }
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
  document.addEventListener('pointerdown', () => (isUsingKeyboard = false), { capture: true });
  new MutationObserver(restoreKeyboardFocus).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
  // In the capture phase, because a text input stops its key events from bubbling.
  document.addEventListener(
    'keydown',
    (event) => {
      isUsingKeyboard = true;
      if (event.key === ' ') pressOnSpace(event);
      if (event.key !== 'Tab') return;
      restoreKeyboardFocus();
      sortListCells();
    },
    { capture: true },
  );
}
