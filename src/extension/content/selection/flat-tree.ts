// The flat tree is the DOM as rendered: open shadow roots and slots are part of it.

export function getParent(node: Node): Element | null {
  const parent = (node as Element | Text).assignedSlot ?? node.parentNode;
  if (parent instanceof ShadowRoot) return parent.host;
  return parent instanceof Element ? parent : null;
}

function getFirstChild(node: Node): Node | null {
  const assignedNode = node instanceof HTMLSlotElement ? node.assignedNodes()[0] : null;
  return assignedNode ?? ((node as Element).shadowRoot ?? node).firstChild;
}

function getNextSibling(node: Node): Node | null {
  const assignedNodes = (node as Element | Text).assignedSlot?.assignedNodes();
  if (!assignedNodes) return node.nextSibling;
  return assignedNodes[assignedNodes.indexOf(node) + 1] ?? null;
}

/** Returns the first node that follows `node` and its descendants. */
export function getNodeAfter(node: Node): Node | null {
  let ancestor: Node | null = node instanceof ShadowRoot ? node.host : node;
  while (ancestor && !getNextSibling(ancestor)) ancestor = getParent(ancestor);
  return ancestor && getNextSibling(ancestor);
}

export function getNextNode(node: Node): Node | null {
  return getFirstChild(node) ?? getNodeAfter(node);
}

/** Returns `element` or its nearest ancestor that satisfies `predicate`. */
export function findAncestor(
  element: Element | null,
  predicate: (element: Element) => boolean,
): Element | null {
  while (element && !predicate(element)) element = getParent(element);
  return element;
}

export function getFocusedElement(): Element | null {
  let element = document.activeElement;
  while (element?.shadowRoot?.activeElement) element = element.shadowRoot.activeElement;
  return element;
}
