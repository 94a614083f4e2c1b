import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/** In the order in which the sheets opened. */
let openSheetIds: string[] = [];
const listeners = new Set<() => void>();

function setOpenSheetIds(sheetIds: string[]): void {
  openSheetIds = sheetIds;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** True while the calling sheet is open and no other sheet is open above it. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useLayoutEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds([...openSheetIds, sheetId]);
    return (): void => setOpenSheetIds(openSheetIds.filter((id) => id !== sheetId));
  }, [isOpen, sheetId]);
  return useSyncExternalStore(subscribe, () => openSheetIds.at(-1) === sheetId);
}
