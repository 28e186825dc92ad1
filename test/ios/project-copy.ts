import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const TEAM_ID = 'CHECK12345';
export const BUNDLE_ID = 'org.example.check';

/** A path in the temporary copy of the project that global-setup.ts creates. */
export function resolvePath(relativePath = '') {
  return path.join(process.env.IOS_CHECK_DIRECTORY, relativePath);
}

export function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

/** Runs a package's command in the copy, and returns its output. */
export function runCommand(...commandArguments) {
  const env = {
    ...process.env,
    APPLE_TEAM_ID: TEAM_ID,
    IOS_BUNDLE_ID: BUNDLE_ID,
    CI: '1',
    // Jest sets these, and they would change how Babel compiles the bundle.
    NODE_ENV: undefined,
    JEST_WORKER_ID: undefined,
  };
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: resolvePath(),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env,
  });
}
