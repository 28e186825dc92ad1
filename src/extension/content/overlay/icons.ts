import { setAttributes } from './dom';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

const ICON_PATHS = {
  translate:
    'M3 6h10M8 3.5V6m3 0c-.8 4-3.5 7-7.5 8.5M5.5 9c1.2 2.3 3 4 5.5 5m1.5 7L17 11l4.5 10M14 18h6',
  speaker: 'M3.5 9.5v5H7l4.5 4v-13l-4.5 4zM15 9q2.2 3 0 6m3-9q5 6 0 12',
  close: 'M6.5 6.5l11 11m0-11l-11 11',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9.5 6.5L15 12l-5.5 5.5',
  bookmark: 'M6 6q0-2.5 2.5-2.5h7Q18 3.5 18 6v14.5l-6-4-6 4z',
  check: 'M5 13l4.5 4.5L19 7',
  share: 'M12 15V3.5M8 7l4-4 4 4M5 12v6q0 2.5 2.5 2.5h9Q19 20.5 19 18v-6',
};

export type IconName = keyof typeof ICON_PATHS;

/** Returns a decorative image of one stroked path. */
export function createPathImage(pathData: string, viewBox: string, className: string): SVGElement {
  const image = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  setAttributes(image, { viewBox, class: className, 'aria-hidden': 'true' });
  path.setAttribute('d', pathData);
  image.append(path);
  return image;
}

export function createIcon(name: IconName): SVGElement {
  return createPathImage(ICON_PATHS[name], '0 0 24 24', 'icon');
}
