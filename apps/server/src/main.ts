import { startServer } from './server.ts';
import { SettingsError } from './settings.ts';

try {
  const server = await startServer({ environment: process.env });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
