import { v4 as createUuid } from 'uuid';

import type { SelectionLookup } from '../protocol';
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
  let latestOperationId: string | undefined;

  /** For work that the user did not ask for, and that the next page or selection repeats. */
  const sendNotification = (type: 'writeHeartbeat' | 'preloadDictionary') =>
    void sendRequest(type, null).catch(() => {});

  /** `source` is null for a selection in another frame. */
  function openPanel(lookup: SelectionLookup, source: PageSelection | null): void {
    // A frame repeats its request when the reply is lost.
    if (lookup.operationId === latestOperationId) return;
    latestOperationId = lookup.operationId;
    panel?.close();
    const model = new PanelModel(lookup, sendRequest, services);
    // The request leaves first, so the background page works while the panel is built.
    void model.load();
    panel = new Panel(model, source, services.getLabel, () => (panel = null));
  }

  async function explainSelection(source: PageSelection): Promise<void> {
    const lookup = { selection: source.selection, operationId: createUuid() };
    // Nothing in the top frame can take a tap while this frame is in fullscreen.
    const shouldForward = !services.isTopFrame && !document.fullscreenElement;
    const isForwarded =
      shouldForward && (await sendRequest('forwardSelection', lookup).catch(() => false));
    if (!isForwarded) openPanel(lookup, source);
    clearNativeSelection();
  }

  const button = new SelectionButton({
    getLabel: services.getLabel,
    onShow: () => sendNotification('preloadDictionary'),
    onActivate: (source) => void explainSelection(source),
  });
  button.observeSelection();

  // While the page was hidden, the app may have changed the settings, the upgrade or the model.
  document.addEventListener('visibilitychange', (event) => {
    if (!event.isTrusted || document.hidden) return;
    if (panel || button.isShown()) sendNotification('preloadDictionary');
    panel?.model.resume();
  });

  services.addMessageListener((message) => {
    if (message.type === 'openPanel') openPanel(message.lookup, null);
    else void panel?.model.load();
  });

  if (services.isTopFrame) sendNotification('writeHeartbeat');
}
