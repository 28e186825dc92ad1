function getRangeWithin(selection: Selection, shadowRoots: ShadowRoot[]): StaticRange | undefined {
  try {
    return selection.getComposedRanges({ shadowRoots })[0];
  } catch {
    // Earlier Safari releases take the shadow roots as separate arguments.
    return Reflect.apply(selection.getComposedRanges, selection, shadowRoots)[0];
  }
}

/** A boundary inside a shadow root that was not requested is reported beside that root's host. */
function findBoundaryRoots(range: StaticRange): ShadowRoot[] {
  const startNode = range.startContainer.childNodes[range.startOffset];
  const endNode = range.endContainer.childNodes[range.endOffset - 1];
  return [startNode, endNode].flatMap((node) => (node as Element | undefined)?.shadowRoot ?? []);
}

/** Returns the selected range, with its boundaries resolved through nested open shadow roots. */
export function getComposedRange(): StaticRange | undefined {
  const selection = getSelection();
  if (!selection) return undefined;
  const shadowRoots: ShadowRoot[] = [];
  for (;;) {
    const range = getRangeWithin(selection, shadowRoots);
    const newRoots =
      range && findBoundaryRoots(range).filter((root) => !shadowRoots.includes(root));
    if (!newRoots?.length) return range;
    shadowRoots.push(...newRoots);
  }
}
