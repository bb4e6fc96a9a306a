import helmet from 'helmet';

import type { App } from './app.ts';

type Directives = Record<string, string[]>;

/** The last three do not fall back to `default-src`. */
const BASE_DIRECTIVES: Directives = {
  'default-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
};

/** The policy of a page, which forbids everything that `directives` does not allow. */
export function formatContentSecurityPolicy(directives: Directives): string {
  return Object.entries({ ...BASE_DIRECTIVES, ...directives })
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}

export function registerSecurityHeaders(app: App): void {
  // Built once: @fastify/helmet builds it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: BASE_DIRECTIVES },
    // Link previews on other sites embed a share's image and video.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // The operator's other hosts may not have HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    // These serve only obsolete browsers, and would add bytes to every patch.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
