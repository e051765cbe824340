import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend');

const environmentFile = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

/** `E2E_PORT` and the port after it are used, and name the database, so that runs do not collide. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns the environment of a dev server that uses the database `databaseName` on the server of `DATABASE_URL`. */
export function getServerEnvironment(databaseName = `genba_e2e_${API_PORT}`) {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql://postgres:postgres@127.0.0.1:5432/genba');
  databaseUrl.pathname = `/${databaseName}`;
  return {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: path.join(tmpdir(), 'genba-test-media'),
    PREGENERATE_AUDIO: 'false',
  };
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}
