import { readyLanguagesRecord } from '../../core/records/ready-languages';
import { readRecord } from '../../core/records/snapshot';
import type { RecordStorage } from '../../core/services';
import type { Language } from '../../engine/language';

const POLL_TIMEOUT_MS = 3000;

/** Gives the handler its own copy of a model that the user has already downloaded in the app. */
export function createModelDownloader(
  storage: RecordStorage,
  downloadModel: (language: Language) => Promise<void>,
) {
  const activeDownloads = new Map<Language, Promise<void>>();

  const hasConsent = async (language: Language) =>
    (await readRecord(storage, readyLanguagesRecord)).includes(language);

  async function downloadWithConsent(language: Language): Promise<void> {
    if (!(await hasConsent(language))) throw new Error(`the app has no "${language}" model`);
    await downloadModel(language);
  }

  /**
   * Starts or joins the download, and resolves to false when it is still running after
   * POLL_TIMEOUT_MS. The panel polls, so it notices when iOS terminates the background page.
   */
  async function pollDownload(language: Language): Promise<boolean> {
    const download =
      activeDownloads.get(language) ??
      downloadWithConsent(language).finally(() => activeDownloads.delete(language));
    activeDownloads.set(language, download);
    const timeout = new Promise<boolean>((resolve) => setTimeout(resolve, POLL_TIMEOUT_MS, false));
    return Promise.race([download.then(() => true), timeout]);
  }

  return { hasConsent, pollDownload };
}
