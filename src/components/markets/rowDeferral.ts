import { createContext, useState } from 'react';

/** True in the list's first frame, and during a fling. */
export const AreGraphicsDeferredContext = createContext(false);

/** True during the part of a fling that is too fast for a figure to be read. */
export const AreFiguresDeferredContext = createContext(false);

/** True while `isDeferred` holds, unless `value` was already shown before it did. */
export function useIsChangeDeferred(value: unknown, isDeferred: boolean): boolean {
  const [shownValue, setShownValue] = useState<unknown>();
  if (!isDeferred && value !== shownValue) setShownValue(value);
  return isDeferred && value !== shownValue;
}
