import { LEGAL_DOCUMENTS } from '@tornado/model/legal-documents';

import type { App } from '../http/app.ts';
import { formatContentSecurityPolicy } from '../http/security-headers.ts';

const POLICY = formatContentSecurityPolicy({
  'style-src': ["'unsafe-inline'"],
  'img-src': ["'self'"],
});

/** Both store listings need a public address for the terms and the privacy policy. */
export function registerLegalRoutes(app: App): void {
  for (const [name, { title, sections }] of Object.entries(LEGAL_DOCUMENTS)) {
    const html = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Tornado Radar</title>
<style>body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui }</style>
<h1>Tornado Radar: ${title}</h1>
${sections.map(({ heading, text }) => `<h2>${heading}</h2><p>${text}</p>`).join('\n')}
</html>`;
    app.get(`/${name}`, { schema: { summary: title } }, (_request, reply) =>
      reply.header('content-security-policy', POLICY).type('text/html; charset=utf-8').send(html),
    );
  }
}
