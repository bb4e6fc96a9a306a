import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each browser context would start two more renderers for its invisible address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the entries that affect a test.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // Software WebGL draws the same pixels on every machine. The `-webgl` variant leaves the rest
      // of the page to the software compositor, which is far cheaper than an emulated GPU.
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
      // A page lives for seconds, too short to repay an optimising compile of Skia's WebAssembly.
      '--js-flags=--liftoff-only',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // Only loopback resolves, so a stray request cannot leave the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  // Software rendering costs in proportion to the pixel count.
  deviceScaleFactor: 1,
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;
