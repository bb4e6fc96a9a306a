// Exports the production iOS and Android bundles, and fails if either contains a stand-in.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, '.cache/bundles');
const PLATFORMS = ['ios', 'android'];

/** Source maps name each file by its path from the repository root. */
const STAND_IN_PATH_PATTERN = /^\/(dev|e2e|bench)\/|\/test\/|\.test\.tsx?$/;
const ROOT_COMPONENT_PATH = '/apps/mobile/src/app.tsx';
const STAND_IN_LABEL = 'Stand-in data';

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(
    path.join(OUTPUT_DIRECTORY, `_expo/static/js/${platform}/*.{hbc,js}`),
  );
  if (!bundlePath) throw new Error(`The export contains no ${platform} bundle`);
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ROOT_COMPONENT_PATH))
    throw new Error(`The ${platform} source map does not list ${ROOT_COMPONENT_PATH}`);

  const standIns = sources.filter(
    (source) => !source.includes('/node_modules/') && STAND_IN_PATH_PATTERN.test(source),
  );
  if (bundle.includes(STAND_IN_LABEL)) standIns.push(`the text "${STAND_IN_LABEL}"`);
  if (standIns.length > 0)
    throw new Error(`The ${platform} bundle contains ${standIns.join(', ')}`);

  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(1)} MB, ${sources.length} modules, no stand-in`,
  );
}

const exportArguments = [
  'expo',
  'export',
  '--source-maps',
  'external',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
];
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');

execFileSync('npx', exportArguments, {
  cwd: APP_DIRECTORY,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://radar.example.com',
  },
  encoding: 'utf8',
  stdio: 'pipe',
});
PLATFORMS.forEach(checkBundle);
