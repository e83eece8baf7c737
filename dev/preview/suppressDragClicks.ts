const MAX_CLICK_DISTANCE_PIXELS = 10;

/** A browser ends a mouse drag with a click, which would open the row that was just swiped. */
export function suppressDragClicks(): void {
  let downEvent: PointerEvent | undefined;

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    if (downEvent?.pointerType !== 'mouse' || event.detail === 0) return;
    const distance = Math.hypot(event.x - downEvent.x, event.y - downEvent.y);
    if (distance > MAX_CLICK_DISTANCE_PIXELS) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (downEvent = event), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
