import { getVisibleBox, computeButtonPlacement, computePanelPlacement } from './placement';

const PHONE = { width: 393, height: 852 };
const TABLET = { width: 820, height: 1180 };
const BUTTON = { width: 72, height: 44 };

const createLine = (top, right = 200) => ({ left: 20, right, top, bottom: top + 24 });

describe('computeButtonPlacement', () => {
  test.each([
    ['below the handle at mid-screen', 400, 446],
    ['below the system menu on the first line', 4, 114],
    ['above the system menu on the last line', 820, 704],
  ])('places the button %s', (_, lineTop, expectedTop) => {
    expect(computeButtonPlacement(createLine(lineTop), BUTTON, PHONE).top).toBe(expectedTop);
  });

  test('keeps the button inside the right edge', () => {
    expect(computeButtonPlacement(createLine(400, 390), BUTTON, PHONE).left).toBe(313);
  });

  test('places the button beside the selection in a short frame', () => {
    const frame = { width: 393, height: 80 };
    expect(computeButtonPlacement(createLine(20), BUTTON, frame)).toEqual({ left: 222, top: 10 });
  });
});

test('getVisibleBox ignores the lines outside the viewport', () => {
  const lines = [createLine(-100), createLine(100), createLine(130, 90), createLine(900)];
  expect(getVisibleBox(lines, PHONE)).toEqual({ left: 20, right: 90, top: 100, bottom: 154 });
});

describe('computePanelPlacement', () => {
  test('lets the sheet cover a selection that leaves it too little room', () => {
    expect(computePanelPlacement(createLine(700), PHONE).maxHeight).toBeGreaterThan(700);
  });

  test('opens the popover upward near the bottom of a tablet', () => {
    expect(computePanelPlacement(createLine(1100), TABLET)).toMatchObject({
      edge: 'bottom',
      offset: 88,
    });
  });

  test('uses a sheet on a tablet for a selection in another frame', () => {
    expect(computePanelPlacement(null, TABLET).kind).toBe('sheet');
  });
});
