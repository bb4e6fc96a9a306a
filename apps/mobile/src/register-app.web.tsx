import './startup/configure-zod.web';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { Services } from './services/services';
import { loadResources } from './startup/load-resources';
import { UpdatePrompt } from './startup/update-prompt.web';
import { StateView } from './ui/state-view';
import { ThemeRoot } from './ui/theme-root';

const DOWNLOAD_FAILURE = (
  <StateView
    state="error"
    title="The app didn’t load"
    message="Check your connection, then reload."
    action={{ label: 'Reload', onPress: () => window.location.reload() }}
  />
);

export function registerApp(services: Services): void {
  const App = lazy(async () => {
    await Promise.all([
      LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
      // Only a head start: `App` loads them again and reports a failure.
      loadResources(services).catch(() => undefined),
    ]);
    // Skia reads CanvasKit on import, so no module that imports Skia may be evaluated earlier.
    return { default: (await import('./app')).App };
  });

  registerRootComponent(() => (
    <ThemeRoot preference="system">
      <ErrorBoundary fallback={DOWNLOAD_FAILURE}>
        <Suspense fallback={<StateView state="loading" title="Tornado Radar" />}>
          <App services={services} />
        </Suspense>
      </ErrorBoundary>
      <UpdatePrompt />
    </ThemeRoot>
  ));
}
