import { isClusterBoundary } from '../../../engine/text/clusters';
import { MAX_SELECTION_LENGTH } from '../../../engine/text/selection';
import { findAncestor, getNextNode, getNodeAfter, getParent } from './flat-tree';

/** Read beyond the limit, so that the text still exceeds it after both ends lose a space. */
const OVERFLOW_LENGTH = 3;

/** Widens `start` and `end` so that neither falls inside a character cluster of `text`. */
export function expandToClusters(text: string, start: number, end: number): [number, number] {
  if (start >= end) return [start, start];
  while (!isClusterBoundary(text, start)) start--;
  while (!isClusterBoundary(text, end)) end++;
  return [start, end];
}

/** Returns the node at or after a range boundary. */
function getBoundaryNode(container: Node, offset: number): Node | null {
  if (container instanceof CharacterData) return container;
  const child = container.childNodes[offset] as Element | undefined;
  const isInFlatTree = child && (!(container as Element).shadowRoot || child.assignedSlot);
  if (isInFlatTree) return child;
  return offset === 0 && child ? container : getNodeAfter(container);
}

/** Yields each line break element in `range`, and the selected part of each text node. */
function* iterateParts(range: StaticRange): Generator<Range | HTMLBRElement> {
  const { startContainer, startOffset, endContainer, endOffset } = range;
  const endNode = getBoundaryNode(endContainer, endOffset);
  for (let node = getBoundaryNode(startContainer, startOffset); node; node = getNextNode(node)) {
    if (node === endNode && node !== endContainer) return;
    if (node instanceof HTMLBRElement) yield node;
    if (node instanceof Text) {
      const [start, end] = expandToClusters(
        node.data,
        node === startContainer ? startOffset : 0,
        node === endContainer ? endOffset : node.length,
      );
      const part = new Range();
      part.setStart(node, start);
      part.setEnd(node, end);
      if (!part.collapsed) yield part;
    }
    if (node === endNode) return;
  }
}

const isBlock = (element: Element) =>
  !/^(inline|contents|ruby)/.test(getComputedStyle(element).display);

/** False for ruby annotations and for text that is not displayed. */
function isReadable(part: Range, parent: Element): boolean {
  if (parent.closest('rt, rp') || getComputedStyle(parent).visibility !== 'visible') return false;
  // A space at which a line wraps has no box.
  return part.toString().trim() === '' || part.getClientRects().length > 0;
}

function getRenderedText(part: Range, parent: Element): string {
  const keepsLineBreaks = /^(pre|break-spaces)/.test(getComputedStyle(parent).whiteSpace);
  return part.toString().replace(keepsLineBreaks ? /[ \t]+/g : /[ \t\r\n]+/g, ' ');
}

/** Cuts `part` to `maxLength` code points, counting a whitespace run as one. True if it was cut. */
function truncatePart(part: Range, maxLength: number): boolean {
  const node = part.startContainer as Text;
  const prefixPattern = new RegExp(`(?:\\s+|\\S){0,${maxLength}}`, 'uy');
  prefixPattern.lastIndex = part.startOffset;
  prefixPattern.test(node.data);
  if (prefixPattern.lastIndex >= part.endOffset) return false;
  part.setEnd(node, expandToClusters(node.data, part.startOffset, prefixPattern.lastIndex)[1]);
  return true;
}

/**
 * Returns the text of `range` as the page displays it, and one range for each part of that text.
 * Reading stops just beyond MAX_SELECTION_LENGTH, before the rest is measured or copied.
 */
export function readRangeText(range: StaticRange): { text: string; ranges: Range[] } {
  const ranges: Range[] = [];
  let text = '';
  let previousBlock: Element | null = null;
  for (const part of iterateParts(range)) {
    if (part instanceof HTMLBRElement) {
      text += '\n';
      continue;
    }
    const remainingLength = MAX_SELECTION_LENGTH - [...text.trimEnd()].length;
    if (remainingLength < 0) break;
    const isTruncated = truncatePart(part, remainingLength + OVERFLOW_LENGTH);
    const parent = getParent(part.startContainer);
    if (!parent || !isReadable(part, parent)) continue;
    const block = findAncestor(parent, isBlock);
    const partText = getRenderedText(part, parent);
    if (partText.trim()) ranges.push(part);
    text += (block === previousBlock ? '' : '\n') + partText;
    text = text.replace(/[ \n]{2,}/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).trimStart();
    previousBlock = block;
    if (isTruncated) break;
  }
  return { text, ranges };
}
