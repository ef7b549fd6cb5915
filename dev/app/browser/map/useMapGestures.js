import { useEffect, useEffectEvent } from 'react';

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_DOUBLING = 250;

const getPixelDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns the midpoint of one or two pointers, and the distance between them (1 for one). */
const measurePointers = (pointers) => {
  const [first, second = first] = pointers.values();
  return {
    midpoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: getPixelDistance(first, second) || 1,
  };
};

/**
 * Reports drags, pinches and wheel turns on the element as `onMove({from, to, zoomFactor})`, and
 * clicks outside its buttons as `onTap(pixel)`.
 */
export const useMapGestures = (elementRef, { onMove, onTap }) => {
  const reportMove = useEffectEvent(onMove);
  const reportTap = useEffectEvent(onTap);

  useEffect(() => {
    const element = elementRef.current;
    const pointers = new Map();
    let hasDragged = false;

    const getPixel = ({ clientX, clientY }) => {
      const { left, top } = element.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };
    const releasePointer = ({ pointerId }) => pointers.delete(pointerId);

    const listeners = {
      pointerdown(event) {
        if (pointers.size === 0) hasDragged = false;
        pointers.set(event.pointerId, getPixel(event));
      },
      pointermove(event) {
        const previousPixel = pointers.get(event.pointerId);
        if (!previousPixel) return;
        hasDragged ||= getPixelDistance(previousPixel, getPixel(event)) > DRAG_THRESHOLD_PIXELS;
        if (!hasDragged) return;
        element.setPointerCapture(event.pointerId);
        const before = measurePointers(pointers);
        const after = measurePointers(pointers.set(event.pointerId, getPixel(event)));
        reportMove({
          from: before.midpoint,
          to: after.midpoint,
          zoomFactor: after.spread / before.spread,
        });
      },
      pointerup: releasePointer,
      pointercancel: releasePointer,
      pointerleave: releasePointer,
      click(event) {
        if (!hasDragged && !event.target.closest('button')) reportTap(getPixel(event));
      },
      wheel(event) {
        event.preventDefault();
        const zoomFactor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING);
        reportMove({ from: getPixel(event), to: getPixel(event), zoomFactor });
      },
    };

    const controller = new AbortController();
    for (const [type, listener] of Object.entries(listeners)) {
      element.addEventListener(type, listener, { passive: false, signal: controller.signal });
    }
    return () => controller.abort();
  }, [elementRef]);
};
