import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from '../../../scripts/paths';
import { loadRecords } from '../../../src/core/records/load-records';
import type { RecordStorage } from '../../../src/core/services';
import type { Language } from '../../../src/engine/language';
import { createFileStorage, createFileStore } from '../../fakes/file-storage';
import type { HostScenario } from '../../fakes/native-host';
import type { KeyValueStore } from '../../fakes/storage';
import { getFakeModelKey } from '../../fakes/translation';

const HOST_NAME = 'thai_reader.handler';

export function bundleNativeHost(outputPath: string): void {
  buildSync({
    entryPoints: [path.join(ROOT_DIRECTORY, 'test/fakes/native-host.ts')],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
}

/** Registers the fake native host with a new, empty state, and gives a test access to that state. */
export class FakeHandler {
  readonly storage: RecordStorage;
  private readonly directory: string;
  private readonly hostStore: KeyValueStore;
  private readonly manifestPath: string;

  constructor(profileDirectory: string, hostScriptPath: string, extensionOrigin: string) {
    this.directory = fs.mkdtempSync(path.join(profileDirectory, 'handler-'));
    this.storage = createFileStorage(path.join(this.directory, 'records'));
    this.hostStore = createFileStore(path.join(this.directory, 'host'));

    const launcherPath = path.join(this.directory, 'launch.sh');
    const command = `exec "${process.execPath}" "${hostScriptPath}" "${this.directory}"`;
    const script = `#!/bin/sh\nNODE_PATH="${ROOT_DIRECTORY}/node_modules" ${command}\n`;
    fs.writeFileSync(launcherPath, script, { mode: 0o755 });

    const manifest = {
      name: HOST_NAME,
      description: 'Fake native handler',
      type: 'stdio',
      path: launcherPath,
      allowed_origins: [`${extensionOrigin}/`],
    };
    this.manifestPath = path.join(profileDirectory, 'NativeMessagingHosts', `${HOST_NAME}.json`);
    fs.mkdirSync(path.dirname(this.manifestPath), { recursive: true });
    fs.writeFileSync(this.manifestPath, JSON.stringify(manifest));
  }

  uninstall(): void {
    fs.rmSync(this.manifestPath);
  }

  setScenario(scenario: HostScenario): void {
    this.hostStore.setItem('scenario', JSON.stringify(scenario));
  }

  installModel(language: Language): void {
    this.hostStore.setItem(getFakeModelKey(language), 'true');
  }

  loadRecords() {
    return loadRecords(this.storage);
  }

  getRequestTypes(): string[] {
    const logPath = path.join(this.directory, 'requests.log');
    return fs.existsSync(logPath) ? fs.readFileSync(logPath, 'utf8').trim().split('\n') : [];
  }

  /** Returns every stored value as one text. */
  dumpRecords(): string {
    const directory = path.join(this.directory, 'records');
    const names = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
    return names.map((name) => fs.readFileSync(path.join(directory, name), 'utf8')).join('\n');
  }
}
