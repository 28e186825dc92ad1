// All values are in points, relative to the visible part of the page.

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const EDGE_MARGIN = 8;
/** Clears the knob of a selection handle. */
const HANDLE_CLEARANCE = 22;
/** The height of the system's Copy and Look Up menu, with its gap. */
const MENU_CLEARANCE = 64;

const POPOVER_WIDTH = 420;
const POPOVER_MAX_HEIGHT = 640;
const POPOVER_MIN_HEIGHT = 320;
const POPOVER_MIN_VIEWPORT = { width: 700, height: 600 };

/** Fits the translation and two rows of chips. */
const SHEET_MIN_HEIGHT = 480;
/** As a fraction of the viewport's height. */
const SHEET_MAX_RATIO = 0.86;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(value, max));

/** Returns the span of the visible `lines`, with the right edge of the last one, or null. */
export function getVisibleBox(lines: Box[], { width, height }: Size): Box | null {
  const visibleLines = lines.filter(
    ({ left, right, top, bottom }) => right > 0 && left < width && bottom > 0 && top < height,
  );
  const lastLine = visibleLines.at(-1);
  if (!lastLine) return null;
  return { ...lastLine, top: visibleLines[0]!.top };
}

/** Prefers below the selection, then above the system menu, then beside the selection. */
export function computeButtonPlacement(selection: Box, button: Size, viewport: Size) {
  const maxLeft = viewport.width - button.width - EDGE_MARGIN;
  const maxTop = viewport.height - button.height - EDGE_MARGIN;
  // iOS shows its menu above the selection, or below it when there is no room above.
  const isMenuBelow = selection.top < MENU_CLEARANCE;
  const topCandidates = [
    selection.bottom + HANDLE_CLEARANCE + (isMenuBelow ? MENU_CLEARANCE : 0),
    selection.top - MENU_CLEARANCE - EDGE_MARGIN - button.height,
  ];
  const top = topCandidates.find((candidate) => candidate >= EDGE_MARGIN && candidate <= maxTop);
  if (top !== undefined) {
    return { top, left: clamp(selection.right - button.width / 2, EDGE_MARGIN, maxLeft) };
  }
  return {
    top: Math.max(0, Math.min((selection.top + selection.bottom - button.height) / 2, maxTop)),
    left: clamp(selection.right + HANDLE_CLEARANCE, EDGE_MARGIN, maxLeft),
  };
}

type PanelPlacement = { maxHeight: number } & (
  | { kind: 'sheet' }
  | { kind: 'popover'; left: number; width: number; edge: 'top' | 'bottom'; offset: number }
);

function computePopoverPlacement(selection: Box, { width, height }: Size): PanelPlacement {
  const centeredLeft = (selection.left + selection.right - POPOVER_WIDTH) / 2;
  const spaceAbove = selection.top;
  const spaceBelow = height - selection.bottom;
  const isBelow = spaceBelow >= Math.min(spaceAbove, POPOVER_MAX_HEIGHT);
  const space = Math.max(isBelow ? spaceBelow : spaceAbove, POPOVER_MIN_HEIGHT);
  return {
    kind: 'popover',
    width: POPOVER_WIDTH,
    left: clamp(centeredLeft, EDGE_MARGIN, width - POPOVER_WIDTH - EDGE_MARGIN),
    edge: isBelow ? 'top' : 'bottom',
    offset: height - space + EDGE_MARGIN,
    maxHeight: Math.min(space - 2 * EDGE_MARGIN, POPOVER_MAX_HEIGHT),
  };
}

/** The sheet stops below the selection when that leaves it enough room. */
export function computePanelPlacement(selection: Box | null, viewport: Size): PanelPlacement {
  const { width, height } = viewport;
  if (selection && width >= POPOVER_MIN_VIEWPORT.width && height >= POPOVER_MIN_VIEWPORT.height) {
    return computePopoverPlacement(selection, viewport);
  }
  if (height * SHEET_MAX_RATIO < SHEET_MIN_HEIGHT)
    return { kind: 'sheet', maxHeight: height - EDGE_MARGIN };
  const spaceBelow = selection ? height - selection.bottom - EDGE_MARGIN : 0;
  const maxHeight = height * SHEET_MAX_RATIO;
  const hasRoom = spaceBelow >= SHEET_MIN_HEIGHT;
  return { kind: 'sheet', maxHeight: hasRoom ? Math.min(spaceBelow, maxHeight) : maxHeight };
}
