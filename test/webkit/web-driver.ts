import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

import { waitUntil } from '../browser/support/wait-until';

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Starts WebKitGTK through its WebDriver server. It needs a display, such as xvfb-run's. */
export async function startWebKit() {
  const port = await findFreePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');

  async function sendCommand(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: body && JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${path} failed: ${value.error} ${value.message}`);
    return value;
  }

  await waitUntil('WebKitWebDriver', () => sendCommand('GET', '/status').catch(() => null));
  const { sessionId } = await sendCommand('POST', '/session', { capabilities: {} }).catch(
    (error) => {
      driver.kill();
      throw error;
    },
  );
  const post = (path: string, body: object) =>
    sendCommand('POST', `/session/${sessionId}${path}`, body);

  return {
    post,
    runScript: (script: string, ...args: unknown[]) => post('/execute/sync', { script, args }),
    clickPoint(x: number, y: number) {
      const actions = [
        { type: 'pointerMove', x: Math.round(x), y: Math.round(y) },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ];
      return post('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
    },
    async close() {
      await sendCommand('DELETE', `/session/${sessionId}`).finally(() => driver.kill());
    },
  };
}
