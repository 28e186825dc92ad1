import { writeHeartbeat } from '../../core/records/heartbeat';
import type { RecordStorage } from '../../core/services';
import type { BackgroundServices } from './services';

const HEARTBEAT_INTERVAL_MS = 5 * 60 * 1000;
const HEARTBEAT_TIME_KEY = 'heartbeatTime';

/**
 * Writes the heartbeat at most once in HEARTBEAT_INTERVAL_MS. A private tab writes only the first
 * one, which completes Setup, so that the app never shows when Private Browsing was last used.
 */
export async function writeThrottledHeartbeat(
  storage: RecordStorage,
  { extensionStorage, clock }: BackgroundServices,
  isPrivate: boolean,
): Promise<void> {
  const date = clock.getDate();
  const previousTime = await extensionStorage.getValue(HEARTBEAT_TIME_KEY);
  if (typeof previousTime === 'number') {
    const isRecent = Math.abs(date.getTime() - previousTime) < HEARTBEAT_INTERVAL_MS;
    if (isRecent || isPrivate) return;
  }
  await writeHeartbeat(storage, date);
  await extensionStorage.setValue(HEARTBEAT_TIME_KEY, date.getTime());
}
