import { createButton } from '../overlay/dom';

/** A shorter movement is a tap. */
export const TAP_DISTANCE = 10;
const EXPAND_DISTANCE = 30;
const DISMISS_DISTANCE = 90;

/** The distance in points between two events of one pointer. Positive is down. */
const getVerticalDistance = (start: PointerEvent, end: PointerEvent) =>
  (end.clientY - start.clientY) * visualViewport!.scale;

/** Dragging `header` or the grabber up expands the sheet. Down collapses it, then closes it. */
export function addSheetGestures(
  sheet: HTMLElement,
  header: HTMLElement,
  grabberLabel: string,
  onClose: () => void,
  signal: AbortSignal,
): void {
  const isExpanded = () => sheet.classList.contains('expanded');
  const grabber = createButton({ class: 'grabber', 'aria-label': grabberLabel }, () =>
    setExpanded(!isExpanded()),
  );
  function setExpanded(value: boolean) {
    sheet.classList.toggle('expanded', value);
    grabber.ariaExpanded = String(value);
  }
  setExpanded(false);
  sheet.prepend(grabber);

  function finishDrag(distance: number) {
    if (distance < -EXPAND_DISTANCE) setExpanded(true);
    else if (isExpanded() && distance > EXPAND_DISTANCE) setExpanded(false);
    else if (distance > DISMISS_DISTANCE) onClose();
  }

  function startDrag(start: PointerEvent) {
    if (sheet.dataset.kind !== 'sheet') return;
    const startHeight = sheet.offsetHeight;
    const controller = new AbortController();
    const options = { signal: controller.signal, capture: true };
    signal.addEventListener('abort', () => controller.abort(), options);
    function moveSheet(event: PointerEvent) {
      const distance = getVerticalDistance(start, event);
      if (!event.isTrusted || (Math.abs(distance) < TAP_DISTANCE && !sheet.style.height)) return;
      // Capturing retargets the click that ends a drag away from the button under the pointer.
      sheet.setPointerCapture(event.pointerId);
      sheet.classList.add('dragging');
      sheet.style.height = `${startHeight - Math.min(distance, 0)}px`;
      sheet.style.translate = `0 ${Math.max(distance, 0)}px`;
    }
    function releaseSheet(event: PointerEvent) {
      if (!event.isTrusted) return;
      controller.abort();
      sheet.classList.remove('dragging');
      Object.assign(sheet.style, { height: '', translate: '' });
      if (event.type === 'pointerup') finishDrag(getVerticalDistance(start, event));
    }
    window.addEventListener('pointermove', moveSheet, options);
    window.addEventListener('pointerup', releaseSheet, options);
    window.addEventListener('pointercancel', releaseSheet, options);
  }

  header.addEventListener('pointerdown', startDrag);
  grabber.addEventListener('pointerdown', startDrag);
}

/** `overscroll-behavior` applies only to content that overflows, so the rest is blocked here. */
export function preventPageScroll(panel: HTMLElement): void {
  function preventUnlessScrollable(event: TouchEvent | WheelEvent) {
    const page = (event.target as Element).closest('.page');
    const isPinch = 'touches' in event && event.touches.length > 1;
    const canScroll = page && page.scrollHeight > page.clientHeight;
    if (!canScroll && !isPinch && event.cancelable) event.preventDefault();
  }
  panel.addEventListener('touchmove', preventUnlessScrollable, { passive: false });
  panel.addEventListener('wheel', preventUnlessScrollable, { passive: false });
}
