import { useEffect, useState } from 'react';

/** Runs an action that leaves the screen only after a render in which `isExiting` has disabled the discard dialog. */
export function useFormExit() {
  const [exit, setExit] = useState<{ run: () => void }>();
  useEffect(() => exit?.run(), [exit]);
  return { isExiting: exit !== undefined, exitForm: (run: () => void) => setExit({ run }) };
}
