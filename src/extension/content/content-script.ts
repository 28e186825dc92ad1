import type { Selection } from '../../engine/text/selection';
import { createBackgroundClient } from './background-client';
import { SelectionButton } from './overlay/selection-button';
import { PanelModel } from './panel-model';
import { Panel } from './panel/panel';
import { clearNativeSelection, type PageSelection } from './selection/page-selection';
import type { ContentServices } from './services';

/** Connects the button, the panel and the background page. It adds no DOM until Thai is selected. */
export function startContentScript(services: ContentServices): void {
  const sendRequest = createBackgroundClient(services.sendMessage);
  let panel: Panel | null = null;

  /** For work that the user did not ask for, and that the next page or selection repeats. */
  const sendNotification = (type: 'writeHeartbeat' | 'preloadDictionary') =>
    void sendRequest(type, null).catch(() => {});

  /** `source` is null for a selection in another frame. */
  function openPanel(selection: Selection, source: PageSelection | null): void {
    panel?.close();
    const model = new PanelModel(selection, sendRequest, services);
    // The request leaves first, so the background page works while the panel is built.
    void model.load();
    panel = new Panel(model, source, services.getLabel, () => (panel = null));
  }

  async function explainSelection(source: PageSelection): Promise<void> {
    const { selection } = source;
    // Nothing in the top frame can take a tap while this frame is in fullscreen.
    const shouldForward = !services.isTopFrame && !document.fullscreenElement;
    const isForwarded =
      shouldForward && (await sendRequest('forwardSelection', selection).catch(() => false));
    if (!isForwarded) openPanel(selection, source);
    clearNativeSelection();
  }

  new SelectionButton({
    getLabel: services.getLabel,
    onShow: () => sendNotification('preloadDictionary'),
    onActivate: (source) => void explainSelection(source),
  }).observeSelection();

  services.addMessageListener((message) => {
    if (message.type === 'openPanel') openPanel(message.selection, null);
    else void panel?.model.load();
  });

  if (services.isTopFrame) sendNotification('writeHeartbeat');
}
