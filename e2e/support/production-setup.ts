import { execFileSync } from 'node:child_process';

export default function buildProductionWebApp(): void {
  execFileSync('npm', ['run', 'build'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
