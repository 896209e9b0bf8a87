import { useDeferredValue } from 'react';

/** Lets the frame that answers a tap go out first, and draws `children` just after it. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
