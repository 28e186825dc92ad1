/** A string becomes a text node, so page text and translations are never parsed as markup. */
export type Child = Node | string | null | false | undefined;

type Attributes = Record<string, string | null | undefined>;

const isPresent = (child: Child): child is Node | string => Boolean(child);

export function setAttributes(element: Element, attributes: Attributes): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (typeof value === 'string') element.setAttribute(name, value);
    else element.removeAttribute(name);
  }
}

/** A string in place of `attributes` is the class name. */
export function createElement(
  tagName: keyof HTMLElementTagNameMap,
  attributes: Attributes | string,
  ...children: Child[]
): HTMLElement {
  const element = document.createElement(tagName);
  if (typeof attributes === 'string') element.className = attributes;
  else setAttributes(element, attributes);
  element.append(...children.filter(isPresent));
  return element;
}

/** Only a real tap, click or key press calls `onActivate`. */
export function createButton(
  attributes: Attributes | string,
  onActivate: () => unknown,
  ...children: Child[]
): HTMLElement {
  const button = createElement('button', attributes, ...children);
  button.addEventListener('click', (event) => event.isTrusted && onActivate());
  return button;
}

/** Returns a function that refills `container`, unless `inputs` equal those of its last call. */
export function createRegion(container: HTMLElement) {
  let previousInputs: unknown[] | undefined;
  return (inputs: unknown[], createChildren: () => Child[]): void => {
    if (previousInputs?.every((input, index) => input === inputs[index])) return;
    previousInputs = inputs;
    container.replaceChildren(...createChildren().filter(isPresent));
  };
}
