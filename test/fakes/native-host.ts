// A Chromium native messaging host. Chromium starts one process for each message.
// Usage: node native-host.js STATE_DIRECTORY
import fs from 'node:fs';
import path from 'node:path';

import type { NativeRequest } from '../../src/extension/native-protocol';
import { createFileStorage, createFileStore } from './file-storage';
import { handleNativeRequest } from './native-handler';
import { createFakeTranslation, type TranslationScenario } from './translation';

export interface HostScenario extends Partial<TranslationScenario> {
  /** `exit` ends the process without a reply, and `garbage` replies outside the protocol. */
  fault?: 'exit' | 'garbage';
  /** The reply to a request of this type waits until the scenario no longer names it. */
  blockedRequestType?: NativeRequest['type'];
}

const HEADER_BYTE_COUNT = 4;
const POLL_INTERVAL_MS = 20;

const stateDirectory = process.argv[2]!;
const hostStore = createFileStore(path.join(stateDirectory, 'host'));
const readScenario = (): HostScenario => JSON.parse(hostStore.getItem('scenario') ?? '{}');

function writeMessage(message: unknown): void {
  const body = Buffer.from(JSON.stringify(message));
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt32LE(body.length);
  process.stdout.write(Buffer.concat([header, body]));
}

async function answerRequest(request: NativeRequest): Promise<void> {
  fs.appendFileSync(path.join(stateDirectory, 'requests.log'), `${request.type}\n`);
  while (readScenario().blockedRequestType === request.type) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  const { fault } = readScenario();
  if (fault === 'exit') process.exit(1);
  if (fault === 'garbage') return writeMessage({ result: { isCommitted: 'yes', records: 7 } });
  const storage = createFileStorage(path.join(stateDirectory, 'records'));
  const translation = createFakeTranslation(hostStore, readScenario);
  writeMessage(await handleNativeRequest(request, { storage, translation }));
}

let input = Buffer.alloc(0);
process.stdin.on('data', (chunk) => {
  input = Buffer.concat([input, chunk]);
  const body = input.subarray(HEADER_BYTE_COUNT);
  if (body.length > 0 && body.length === input.readUInt32LE()) {
    void answerRequest(JSON.parse(body.toString()));
  }
});
process.stdin.on('end', () => process.exit());
