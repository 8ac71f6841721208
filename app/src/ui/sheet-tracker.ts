import { createContext, use, useCallback, useEffect, useState } from 'react';

/** Holds the `registerSheet` of the nearest component that must not unmount an open sheet. */
export const SheetTrackerContext = createContext<(() => () => void) | null>(null);

/** `hasOpenSheet` is true while a sheet is open below the `SheetTrackerContext` that is given `registerSheet`. */
export function useSheetTracker() {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);
  return { hasOpenSheet: sheetCount > 0, registerSheet };
}

export function useRegisterSheet(): void {
  const registerSheet = use(SheetTrackerContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}
