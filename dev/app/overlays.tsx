import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import type { DialogService, SharingService } from '../../src/companion/services';

/** Shows `content` in a modal dialog, and resolves to the value of the button that closed it. */
function showOverlay(className: 'alert' | 'share-sheet', content: ReactNode): Promise<string> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = className;
  const root = createRoot(dialog);
  root.render(<form method="dialog">{content}</form>);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

function showAlert(title: string, message: string, buttons: ReactNode) {
  return showOverlay(
    'alert',
    <>
      <h2>{title}</h2>
      <p>{message}</p>
      <footer>{buttons}</footer>
    </>,
  );
}

async function showShareSheet(title: string, content: string, action: ReactNode) {
  await showOverlay(
    'share-sheet',
    <>
      <h2>{title}</h2>
      <p>On an iPhone, the system share sheet lists the apps that can receive this.</p>
      <pre>{content}</pre>
      <footer>
        <button>Close</button>
        {action}
      </footer>
    </>,
  );
}

export const previewDialogs: DialogService = {
  async confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    const buttons = (
      <>
        <button>{cancelLabel}</button>
        <button value="confirm" className={isDestructive ? 'destructive' : 'preferred'}>
          {confirmLabel}
        </button>
      </>
    );
    return (await showAlert(title, message, buttons)) === 'confirm';
  },
};

export const previewSharing: SharingService = {
  shareText: (text) =>
    showShareSheet(
      'Share',
      text,
      <button className="preferred" onClick={() => navigator.clipboard.writeText(text)}>
        Copy
      </button>,
    ),
  shareFile: ({ name, content }) =>
    showShareSheet(
      name,
      content,
      <a
        className="preferred"
        download={name}
        href={`data:text/tab-separated-values;charset=utf-8,${encodeURIComponent(content)}`}
      >
        Save to Files
      </a>,
    ),
};

export async function showSettingsStandIn(): Promise<void> {
  const message =
    'On an iPhone, the Settings app opens. Here, open the sample article: the extension is on there.';
  await showAlert('Settings', message, <button className="preferred">OK</button>);
}
