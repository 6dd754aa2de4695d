import { useDeferredValue } from 'react';

/** True when the caller mounts, and false from a low-priority render that follows the first paint. */
export const useIsFirstFrame = () => useDeferredValue(false, true);
