export const MAX_TAP_DISTANCE = 16;

/** Whether a touch has moved too far from `startTouch` to count as a tap or a long press. */
export const isDrag = (startTouch, touch) =>
  Math.hypot(
    touch.absoluteX - startTouch.absoluteX,
    touch.absoluteY - startTouch.absoluteY,
  ) > MAX_TAP_DISTANCE;
