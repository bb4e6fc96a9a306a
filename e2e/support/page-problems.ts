import type { BrowserContext } from '@playwright/test';

/** The empty host name is that of `blob:` and `data:` URLs. */
const LOCAL_HOSTNAMES = new Set(['127.0.0.1', 'localhost', '[::1]', '']);

/** Reports console errors, uncaught exceptions and requests beyond loopback in any page. */
export function watchForProblems(
  context: BrowserContext,
  serverUrl: string,
  reportProblem: (problem: string) => void,
): void {
  function checkUrl(url: string) {
    if (!LOCAL_HOSTNAMES.has(new URL(url).hostname)) reportProblem(`Non-loopback request: ${url}`);
  }

  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
  context.on('weberror', (webError) =>
    reportProblem(`Uncaught exception: ${webError.error().stack || webError.error().message}`),
  );
  context.on('console', (message) => {
    const { url } = message.location();
    // Chromium logs every failed API request, including those that the app handles.
    const isApiFailure =
      (url.startsWith(`${serverUrl}/`) && message.text().startsWith('Failed to load resource')) ||
      message.text().startsWith(`WebSocket connection to '${serverUrl.replace('http', 'ws')}/`);
    if (message.type() === 'error' && !isApiFailure)
      reportProblem(`Console error: ${message.text()} (${url})`);
  });
}
