import type { RecordStorage, RecordWrite } from '../services';
import {
  createWrite,
  FORMAT_VERSION,
  formatVersionRecord,
  NewerFormatError,
  readSnapshot,
  type RecordDefinition,
  type Snapshot,
  UnreadableRecordError,
} from './snapshot';

const MAX_CONFLICT_COUNT = 200;
const MAX_FAILURE_COUNT = 3;
const MAX_RETRY_DELAY_MS = 50;

/**
 * A pure function from a snapshot to writes. It must be idempotent: a commit can succeed while
 * its reply is lost, and the transaction then runs again on a snapshot that holds its own writes.
 */
type Transaction<Result> = (snapshot: Snapshot) => { writes: RecordWrite[]; result: Result };

async function commitWrites(storage: RecordStorage, snapshot: Snapshot, writes: RecordWrite[]) {
  if (writes.length === 0) return true;
  const isNewStore = snapshot.get(formatVersionRecord) === null;
  const versionWrites = isNewStore ? [createWrite(formatVersionRecord, FORMAT_VERSION)] : [];
  return storage.commitWrites(snapshot.revision, [...versionWrites, ...writes]);
}

const isPermanentError = (error: unknown) =>
  error instanceof UnreadableRecordError || error instanceof NewerFormatError;

/** A random delay keeps two processes from colliding again in step. */
const waitBeforeRetry = (attemptCount: number) =>
  new Promise((resolve) =>
    setTimeout(resolve, Math.random() * Math.min(attemptCount * 2, MAX_RETRY_DELAY_MS)),
  );

/** Applies `transaction` to `records` as one step, retrying on conflicts and storage failures. */
export async function runTransaction<Result>(
  storage: RecordStorage,
  records: { key: string }[],
  transaction: Transaction<Result>,
): Promise<Result> {
  let conflictCount = 0;
  let failureCount = 0;
  while (conflictCount < MAX_CONFLICT_COUNT) {
    try {
      const snapshot = await readSnapshot(storage, records);
      const { writes, result } = transaction(snapshot);
      if (await commitWrites(storage, snapshot, writes)) return result;
      conflictCount++;
    } catch (error) {
      if (isPermanentError(error) || ++failureCount === MAX_FAILURE_COUNT) throw error;
    }
    await waitBeforeRetry(conflictCount + failureCount);
  }
  throw new Error(`the transaction conflicted ${MAX_CONFLICT_COUNT} times`);
}

/** Replaces one record by `update` of its value, and resolves to the new value. */
export function updateRecord<T>(
  storage: RecordStorage,
  record: RecordDefinition<T>,
  update: (value: T) => T,
): Promise<T> {
  return runTransaction(storage, [record], (snapshot) => {
    const value = update(snapshot.get(record));
    const write = createWrite(record, value);
    return { writes: write.value === snapshot.getJson(record.key) ? [] : [write], result: value };
  });
}
