import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
