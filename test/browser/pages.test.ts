import { BUTTON, createQuery, getControl, PANEL } from './support/reader-page';
import { setUpBrowser } from './support/set-up-browser';
import { waitUntil } from './support/wait-until';

const browser = setUpBrowser();

/** The size and the inherited text styles of each element in the panel. */
function readAppearance(reader) {
  return reader.evaluate(`${createQuery('.panel, .panel *')}.map((element) => {
    const { font, color, textAlign, direction, letterSpacing, opacity } = getComputedStyle(element);
    const { x, width, height } = element.getBoundingClientRect();
    return [element.className, font, color, textAlign, direction, letterSpacing, opacity, x, width, height].join();
  })`);
}

async function explainUntilIdle(body, options) {
  const reader = await browser.openPage(body, options);
  await reader.explain('#text');
  await reader.waitForBox(getControl('openApp'));
  return reader;
}

describe('a strict Content Security Policy', () => {
  const body = '<p id="text">ข่าว&lt;b&gt;ด่วน&lt;/b&gt;</p>';
  const headers = {
    'content-security-policy': "default-src 'none'; require-trusted-types-for 'script'",
  };

  test('leaves the panel fully styled', async () => {
    const expectedAppearance = await readAppearance(await explainUntilIdle(body));
    const reader = await explainUntilIdle(body, { headers });
    expect(await readAppearance(reader)).toEqual(expectedAppearance);
  });

  test('reports no violation', async () => {
    const reader = await browser.openPage(body, { headers });
    await reader.page.evaluate(() => {
      window.violations = [];
      addEventListener('securitypolicyviolation', (event) => violations.push(event.sample), true);
    });
    await reader.explain('#text');
    await reader.waitForFrame();
    expect(await reader.page.evaluate('violations')).toEqual([]);
  });
});

test('page CSS does not change the panel', async () => {
  const body = '<p id="text">ฉันชอบแมว</p>';
  const expectedAppearance = await readAppearance(await explainUntilIdle(body));
  const reader = await explainUntilIdle(`${body}<style>
    html { font-size: 6px; text-align: center; direction: rtl; letter-spacing: 5px; --card: red }
    html { transform: translateY(10px) }
    div { opacity: .3 !important; display: none !important }
    * { color: red !important; font-family: serif !important }
  </style>`);
  expect(await readAppearance(reader)).toEqual(expectedAppearance);
});

describe('the top layer', () => {
  async function openDialog() {
    const reader = await browser.openPage(
      `<dialog id="modal" style="transform: rotate(3deg); overflow: hidden" onclick="this.close()">
        <p id="text">ยืนยันการจอง</p>
      </dialog><script>modal.showModal()</script>`,
    );
    await reader.explain('#text');
    return reader;
  }

  test('the panel covers a transformed modal dialog', async () => {
    const reader = await openDialog();
    expect(await reader.waitForBox(PANEL)).toMatchObject({ left: 0, width: 393, bottom: 852 });
  });

  test.each([
    ['Close', (reader) => reader.tap(getControl('close'))],
    ['Escape', (reader) => reader.page.keyboard.press('Escape')],
  ])('%s closes the panel and leaves the dialog open', async (_, closePanel) => {
    const reader = await openDialog();
    await closePanel(reader);
    await reader.waitForRemoval(PANEL);
    expect(await reader.page.evaluate('modal.open')).toBe(true);
  });

  test('the panel accepts taps over a fullscreen element', async () => {
    const reader = await browser.openPage('<div id="stage"><p id="text">ยืนยันการจอง</p></div>');
    await reader.page.evaluate('stage.requestFullscreen()');
    await reader.explain('#text');
    await reader.tap(getControl('savePhrase'));
    await reader.waitForText('Saved');
    expect(await reader.page.evaluate('document.fullscreenElement.id')).toBe('stage');
  });
});

describe('frames', () => {
  const FRAME_BODY = '<span id=text>รถไฟฟ้า</span>';
  const FRAME_STYLE = 'position: absolute; inset: 0; height: 80px; border: 0';

  test.each([
    ['srcdoc', () => `srcdoc="${FRAME_BODY}"`],
    ['cross-origin', () => `src="${browser.server.addPage(FRAME_BODY, { hostName: 'ad.test' })}"`],
  ])('a selection in a small %s frame opens one panel in the top frame', async (_, getSource) => {
    const reader = await browser.openPage(
      `<iframe name="child" style="${FRAME_STYLE}" ${getSource()}></iframe>
      <iframe style="margin-top: 100px"></iframe>`,
    );
    const frame = await reader.openFrame('child');
    await frame.select('#text');
    expect((await frame.waitForBox(BUTTON)).bottom).toBeLessThanOrEqual(80);
    expect(await reader.countElements(BUTTON)).toBe(0);
    await frame.tap(BUTTON);
    await reader.waitForBox('.chip', 'รถไฟฟ้า');
    const overlayCounts = reader.page
      .frames()
      .map((item) => item.locator('[data-thai-reader]').count());
    expect(await Promise.all(overlayCounts)).toEqual([1, 0, 0]);
  });

  test('a lookup counts once when the replies to the frame are lost', async () => {
    const reader = await browser.openPage(
      '<iframe name="child" srcdoc="<span id=text>เกล็อฟซ์</span>"></iframe>',
    );
    const frame = await reader.openFrame('child');
    await frame.evaluate(`{
      const sendMessage = chrome.runtime.sendMessage;
      chrome.runtime.sendMessage = async (request) => {
        const reply = await sendMessage(request);
        if (request.type === 'recordLookup') globalThis.isRecorded = true;
        return request.type === 'forwardSelection' ? undefined : reply;
      };
    }`);
    await frame.select('#text');
    await frame.tap(BUTTON);
    await waitUntil("the frame's own history write", () => frame.evaluate('globalThis.isRecorded'));
    expect((await browser.handler.loadRecords()).unknownWords).toMatchObject([{ count: 1 }]);
  });

  test('the button leaves a frame that loses the focus', async () => {
    const reader = await browser.openPage(
      `<p id="text">แมว</p><iframe name="child" srcdoc="${FRAME_BODY}"></iframe>`,
    );
    await reader.select('#text');
    await reader.waitForBox(BUTTON);
    await reader.page.frame('child').dblclick('#text');
    await (await reader.openFrame('child')).waitForBox(BUTTON);
    await reader.waitForRemoval(BUTTON);
  });
});

describe.each([
  ['zoomed out', 393 / 980],
  ['zoomed to 3x', 3],
])('a desktop-width page %s', (_, scale) => {
  async function selectInCorner() {
    const reader = await browser.openPage(
      `<div style="height: 2000px"></div>
      <p style="text-align: right"><span id="text">ตลาดน้ำ</span></p>`,
      { isDesktopWidth: true },
    );
    await reader.session.send('Emulation.setPageScaleFactor', { pageScaleFactor: scale });
    await reader.page.evaluate('text.scrollIntoView({ block: "end", inline: "end" })');
    await reader.select('#text');
    return reader;
  }

  async function getScreenBox(reader, selector) {
    const box = await reader.waitForBox(selector);
    return Object.fromEntries(
      Object.entries(box).map(([key, value]) => [key, Math.round(value * scale) + 0]),
    );
  }

  test('shows the button on screen at its usual size', async () => {
    const { left, top, right, bottom, height } = await getScreenBox(await selectInCorner(), BUTTON);
    expect(height).toBe(44);
    expect(Math.min(left, top, 393 - right, 852 - bottom)).toBeGreaterThanOrEqual(0);
  });

  test('shows the panel across the bottom of the screen', async () => {
    const reader = await selectInCorner();
    await reader.explain();
    const { left, right, bottom } = await getScreenBox(reader, PANEL);
    expect(Math.max(...[left, 393 - right, 852 - bottom].map(Math.abs))).toBeLessThanOrEqual(1);
  });
});

test('a page restored from the back/forward cache explains a new selection', async () => {
  const reader = await browser.openPage(`<p id="cat">แมว</p><p id="dog">หมา</p>
    <script>onpageshow = (event) => (document.title = event.persisted ? 'restored' : 'new')</script>`);
  await reader.explain('#cat');
  await reader.page.goto(browser.server.addPage('<p>อื่น</p>'));
  await reader.session.send('Runtime.evaluate', { expression: 'history.back()' });
  await waitUntil('the cached page', async () => {
    const { result } = await reader.session.send('Runtime.evaluate', {
      expression: 'document.title',
    });
    return result.value === 'restored';
  });
  expect(await reader.countElements(PANEL)).toBe(0);
  await reader.explain('#dog');
  expect(await reader.getWords()).toEqual(['หมา']);
});
