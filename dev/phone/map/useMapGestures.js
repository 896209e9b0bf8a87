import { useEffect, useEffectEvent } from 'react';

// A pointer that moves less than this, in px, is a tap.
const TAP_SLOP = 5;

/**
 * Reports drags, taps and wheel turns on a DOM element. It listens there directly, so that a sheet or
 * list around the map never sees them.
 */
export function useMapGestures(element, handlers) {
  const report = useEffectEvent((name, ...details) => handlers[name](...details));

  useEffect(() => {
    if (!element) return undefined;
    const listening = new AbortController();
    const on = (type, listener) =>
      element.addEventListener(type, listener, { signal: listening.signal, passive: false });
    let grip = null;

    on('pointerdown', (event) => {
      if (event.button !== 0 || !event.isPrimary) return;
      event.stopPropagation();
      element.setPointerCapture(event.pointerId);
      grip = { x: event.clientX, y: event.clientY, dragged: false };
    });

    on('pointermove', (event) => {
      if (!grip || !event.isPrimary) return;
      const [right, down] = [event.clientX - grip.x, event.clientY - grip.y];
      if (!grip.dragged && Math.hypot(right, down) < TAP_SLOP) return;
      grip = { x: event.clientX, y: event.clientY, dragged: true };
      report('onDrag', right, down);
    });

    on('pointerup', (event) => {
      if (grip && !grip.dragged) report('onTap', { left: event.offsetX, top: event.offsetY });
    });

    on('lostpointercapture', () => {
      grip = null;
    });

    on('wheel', (event) => {
      event.preventDefault();
      event.stopPropagation();
      report('onZoom', Math.exp(-event.deltaY / 400));
    });

    return () => listening.abort();
  }, [element]);
}
