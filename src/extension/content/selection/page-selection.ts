import { createSelection, hasThaiText, type Selection } from '../../../engine/text/selection';
import { getComposedRange } from './composed-range';
import { getFocusedElement, getParent } from './flat-tree';
import { expandToClusters, readRangeText } from './range-text';

/** A snapshot of selected Thai text. It stays valid after the browser clears its own selection. */
export interface PageSelection {
  selection: Selection;
  /** The element that holds the start of the text. */
  element: Element | null;
  /** Empty for a text field, whose text has no DOM range. */
  ranges: Range[];
}

type TextField = HTMLInputElement | HTMLTextAreaElement;

const isTextField = (element: Element | null): element is TextField =>
  element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;

function readField(field: TextField) {
  const { type, value, selectionStart, selectionEnd } = field;
  const [start, end] = expandToClusters(value, selectionStart ?? 0, selectionEnd ?? 0);
  return { text: type === 'password' ? '' : value.slice(start, end), element: field, ranges: [] };
}

function readDocument() {
  const range = getComposedRange();
  if (!range || range.collapsed) return null;
  const { text, ranges } = readRangeText(range);
  return ranges[0] ? { text, ranges, element: getParent(ranges[0].startContainer) } : null;
}

/** Returns null unless the selection has Thai text. */
export function readPageSelection(): PageSelection | null {
  const focusedElement = getFocusedElement();
  const hasFieldSelection =
    isTextField(focusedElement) && focusedElement.selectionStart !== focusedElement.selectionEnd;
  const source = hasFieldSelection ? readField(focusedElement) : readDocument();
  if (!source) return null;
  const { text, element, ranges } = source;
  const selection = createSelection(text);
  return hasThaiText(selection.text) ? { selection, element, ranges } : null;
}

/** Returns the current box of each selected line, in text order and client coordinates. */
export function getSelectionRects({ element, ranges }: PageSelection): DOMRect[] {
  if (ranges.length === 0) return element ? [element.getBoundingClientRect()] : [];
  return ranges.flatMap((range) => [...range.getClientRects()]);
}

/** iOS draws the selection's handles and menu above all page content, the panel included. */
export function clearNativeSelection(): void {
  getSelection()?.removeAllRanges();
}
