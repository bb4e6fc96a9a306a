import { loadAsync } from 'expo-font';

import type { Services } from '../services/services';
import { FONT_ASSETS } from '../ui/fonts';

/** Loads what the first screen needs. It makes no request to the server. */
export async function loadResources({ keyValueStore, session }: Services): Promise<void> {
  await Promise.all([
    keyValueStore.loadValues(),
    // Radar and warnings need no session, and the next refresh reads storage again.
    session.loadSession().catch(() => undefined),
    // The system font is an acceptable substitute, so a font failure does not stop the app.
    loadAsync(FONT_ASSETS).catch(() => undefined),
  ]);
}
