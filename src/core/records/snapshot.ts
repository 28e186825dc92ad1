import * as v from 'valibot';

import type { RecordStorage, RecordWrite } from '../services';

export const FORMAT_VERSION = 1;

export interface RecordDefinition<T> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  /** The value of an absent record. */
  defaultValue: T;
}

/** A stored record that fails validation. It is never overwritten. */
export class UnreadableRecordError extends Error {
  constructor(readonly key: string) {
    super(`record "${key}" does not match its schema`);
  }
}

/** A store that a later release wrote. Nothing in it is read or overwritten. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`the store has format version ${formatVersion}; this release reads ${FORMAT_VERSION}`);
  }
}

export const formatVersionRecord: RecordDefinition<number | null> = {
  key: 'formatVersion',
  schema: v.pipe(v.number(), v.integer()),
  defaultValue: null,
};

/** The records of one revision. Each is validated when it is read. */
export class Snapshot {
  constructor(
    readonly revision: number,
    private readonly values: Map<string, string | null>,
  ) {}

  getJson(key: string): string | null {
    const json = this.values.get(key);
    if (json === undefined) throw new Error(`record "${key}" is not in this snapshot`);
    return json;
  }

  get<T>({ key, schema, defaultValue }: RecordDefinition<T>): T {
    const json = this.getJson(key);
    if (json === null) return defaultValue;
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    if (!result.success) throw new UnreadableRecordError(key);
    return result.output;
  }

  /** Like `get`, but adds an unreadable record's key to `unreadableKeys` and returns the default. */
  getOrReport<T>(record: RecordDefinition<T>, unreadableKeys: string[]): T {
    try {
      return this.get(record);
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      unreadableKeys.push(record.key);
      return record.defaultValue;
    }
  }
}

export function createWrite<T>({ key }: RecordDefinition<T>, value: T | null): RecordWrite {
  return { key, value: value === null ? null : JSON.stringify(value) };
}

export async function readSnapshot(
  storage: RecordStorage,
  records: { key: string }[],
): Promise<Snapshot> {
  const keys = [formatVersionRecord, ...records].map(({ key }) => key);
  const { revision, values } = await storage.readRecords(keys);
  if (values.length !== keys.length) {
    throw new Error(`readRecords returned ${values.length} values for ${keys.length} keys`);
  }
  const snapshot = new Snapshot(revision, new Map(keys.map((key, index) => [key, values[index]!])));
  const formatVersion = snapshot.get(formatVersionRecord) ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return snapshot;
}

export async function readRecord<T>(storage: RecordStorage, record: RecordDefinition<T>) {
  return (await readSnapshot(storage, [record])).get(record);
}
