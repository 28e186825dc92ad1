import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/paths';
import { resolvePath, runCommand } from './project-copy';

function listSourceFiles() {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const output = execFileSync('git', gitArguments, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  return output
    .split('\0')
    .filter((file) => file && fs.existsSync(path.join(ROOT_DIRECTORY, file)));
}

/** Prebuilds a copy that has no built files, so the working tree and its ios/ stay untouched. */
export default function prebuildProjectCopy() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'thai-reader-ios-'));
  process.env.IOS_CHECK_DIRECTORY = fs.realpathSync(directory);
  for (const file of listSourceFiles()) {
    fs.cpSync(path.join(ROOT_DIRECTORY, file), resolvePath(file));
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
  runCommand('expo', 'prebuild', '--platform', 'ios', '--no-install');
}
