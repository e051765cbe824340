/** Builds both platforms from the production entry point, as far as that is possible without their SDKs. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?dev\/|\/__tests__\/|node_modules\/react-native-web\//;

function runExpo(...commandArguments: string[]): void {
  const env = { API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: APP_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`No Hermes bytecode in ${directory}`);
  const bytecodePath = path.join(directory, bytecodeName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  if (!sources.includes('/apps/mobile/index.ts'))
    throw new Error(`The ${platform} source map lacks /apps/mobile/index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} modules, none from dev/`);
}

function checkPrebuild(): void {
  const newDirectories = PLATFORMS.map((platform) => path.join(APP_DIRECTORY, platform)).filter(
    (directory) => !existsSync(directory),
  );
  runExpo('prebuild', '--no-install');
  for (const directory of newDirectories) rmSync(directory, { recursive: true });
  console.log('Prebuild generated both native projects');
}

runExpo('export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform]));
PLATFORMS.forEach(checkBundle);
checkPrebuild();
