import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

export interface PageOptions {
  headers?: Record<string, string>;
  /** Without the viewport tag, a phone lays the page out 980 pixels wide. */
  isDesktopWidth?: boolean;
  hostName?: string;
}

/**
 * Serves test pages over plain HTTP, where a content script lacks the secure-context APIs.
 * It also serves the files in `staticDirectory`.
 */
export async function startPageServer(staticDirectory?: string) {
  const pages = new Map<string, { html: string; headers: PageOptions['headers'] }>();
  const server = http.createServer((request, response) => {
    const filePath = staticDirectory && path.join(staticDirectory, request.url!);
    if (filePath && fs.existsSync(filePath)) return void response.end(fs.readFileSync(filePath));
    const page = pages.get(request.url!);
    response.writeHead(page ? 200 : 404, {
      'content-type': 'text/html; charset=utf-8',
      ...page?.headers,
    });
    response.end(page?.html);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;

  return {
    /** Returns the page's URL. */
    addPage(body: string, { headers, isDesktopWidth, hostName = 'news.test' }: PageOptions = {}) {
      const viewportTag = isDesktopWidth
        ? ''
        : '<meta name="viewport" content="width=device-width, initial-scale=1">';
      const html = `<!doctype html><html lang="th"><title>Test</title>${viewportTag}<body>${body}`;
      const pathname = `/page-${pages.size}`;
      pages.set(pathname, { html, headers });
      return `http://${hostName}:${port}${pathname}`;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
