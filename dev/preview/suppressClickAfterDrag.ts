const TAP_TOLERANCE_PX = 10;

/** A mouse drag ends in a click on the element that followed it. A touch drag on a phone does not. */
export function suppressClickAfterDrag(): void {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint({ clientX, clientY }: PointerEvent): void {
    startPoint = { x: clientX, y: clientY };
  }

  function stopClickAfterDrag(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const distancePx = Math.hypot(event.clientX - startPoint.x, event.clientY - startPoint.y);
    if (isPointerClick && distancePx > TAP_TOLERANCE_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStartPoint, { capture: true });
  window.addEventListener('click', stopClickAfterDrag, { capture: true });
}
