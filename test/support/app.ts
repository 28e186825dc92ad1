import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { builtDictionaryFiles } from '../../scripts/built-dictionary';
import { createAppProviders } from '../../src/companion/app-providers';
import { createFakeBilling } from '../fakes/billing';
import { createFakeStorage, createMemoryStore, failWritesWhile } from '../fakes/storage';
import {
  createFakeDialogs,
  createFakeExtensionStatus,
  createFakeSharing,
  createFakeSpeech,
} from '../fakes/system';
import { createFakeTranslation } from '../fakes/translation';
import { createDate } from './records';

/** Long enough for the retries of a transaction and for a sheet's transition. */
const SETTLE_TIME_MS = 1000;

const ROUTES_DIRECTORY = './src/app';

// Loads the routes now, so that a cold transform cache does not count toward a test's timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach((key) => routes(key));

/** The services of one device. A test changes `scenario` to make them fail. */
export function createDevice() {
  const store = createMemoryStore();
  const scenario = {};
  return {
    store,
    scenario,
    storage: failWritesWhile(createFakeStorage(store), () => scenario.isStorageFailing),
    translation: createFakeTranslation(store, () => scenario),
    billing: createFakeBilling(store, () => scenario),
    dictionaryFiles: { ...builtDictionaryFiles },
    sharing: createFakeSharing(),
    dialogs: createFakeDialogs(),
    speech: createFakeSpeech(),
    extensionStatus: createFakeExtensionStatus(),
    clock: { getDate: () => createDate(60) },
    languageTags: ['en-US'],
    fontScale: 1,
  };
}

export const advanceTime = (delayMs = SETTLE_TIME_MS) =>
  act(() => jest.advanceTimersByTimeAsync(delayMs));

let app;
let addUrlListener;

/** A cold start of the iOS tree. `path` is that of the link that launches it. */
export async function launchApp(device, path = '/') {
  const window = { width: 393, height: 852, scale: 3, fontScale: device.fontScale };
  Dimensions.set({ window, screen: window });
  addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  AppState.addEventListener.mockClear();
  app = renderRouter(ROUTES_DIRECTORY, { initialUrl: path, wrapper: createAppProviders(device) });
  await advanceTime();
}

export async function restartApp(device) {
  app.unmount();
  await launchApp(device);
}

export const getPathname = () => app.getPathname();

/** Opens `url` while the app is running. */
export async function openLink(url) {
  await act(async () => addUrlListener.mock.lastCall[1]({ url }));
  await advanceTime();
}

export async function returnToForeground() {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

/** Native tabs keep every tab mounted, and disable touches in those that are not selected. */
const isTouchable = (element) =>
  !element || (element.props.pointerEvents !== 'none' && isTouchable(element.parent));

/** Presses the topmost control of that name. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).findLast(isTouchable));
  await advanceTime();
}

/** Presses a native navigation bar button of the topmost screen that has it. */
export async function pressBarButton(label) {
  const findButton = ({ props }) =>
    props.headerRightBarButtonItems?.find(({ title }) => title === label);
  const header = screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig').findLast(findButton);
  const nativeEvent = { buttonId: findButton(header).buttonId };
  fireEvent(header, 'pressHeaderBarButtonItem', { nativeEvent });
  await advanceTime();
}

export async function selectTab(title) {
  const tab = screen
    .UNSAFE_getAllByType('RNSTabsScreenIOS')
    .find(({ props }) => props.title === title);
  const nativeEvent = {
    selectedScreenKey: tab.props.screenKey,
    provenance: 0,
    actionOrigin: 'user',
  };
  fireEvent(screen.UNSAFE_getByType('RNSTabsHostIOS'), 'tabSelected', { nativeEvent });
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function explainText(text) {
  await typeText('Try it', text);
  await pressControl('Explain');
}

/** Performs a row's VoiceOver action. */
export async function deleteRow(name) {
  const nativeEvent = { actionName: 'delete' };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent });
  await advanceTime();
}
