import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 450;

/** True for a control's first moment, in which the second half of a double tap could land on it. */
export function useIsSettling(isNeeded = true) {
  const [isSettling, setIsSettling] = useState(isNeeded);
  useEffect(() => {
    if (!isNeeded) return undefined;
    const timer = setTimeout(() => setIsSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return isSettling;
}
