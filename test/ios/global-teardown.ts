import fs from 'node:fs';

import { resolvePath } from './project-copy';

export default function removeProjectCopy() {
  fs.rmSync(resolvePath(), { recursive: true });
}
