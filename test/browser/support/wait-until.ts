const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export const sleep = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil<T>(description: string, getValue: () => T | Promise<T>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
