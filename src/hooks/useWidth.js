import { useState } from 'react';

/** A view's measured width, and the `onLayout` to give it. A hidden view keeps its last width. */
export function useWidth(guess = 0) {
  const [width, setWidth] = useState(guess);
  return [width, ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)];
}
