import * as v from 'valibot';

import type { RecordStorage } from '../services';
import { timestampSchema } from './schemas';
import type { RecordDefinition } from './snapshot';
import { updateRecord } from './transaction';

const heartbeatSchema = v.object({ lastSeenAt: timestampSchema });

export type Heartbeat = v.InferOutput<typeof heartbeatSchema>;

export const heartbeatRecord: RecordDefinition<Heartbeat | null> = {
  key: 'heartbeat',
  schema: heartbeatSchema,
  defaultValue: null,
};

export function writeHeartbeat(storage: RecordStorage, date: Date) {
  return updateRecord(storage, heartbeatRecord, () => ({ lastSeenAt: date.toISOString() }));
}
