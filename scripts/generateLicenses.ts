/**
 * Writes the data of the Licences screen: the app's direct dependencies, which include its native modules and fonts,
 * and every package in its iOS and Android bundles. Run it with `npx tsx scripts/generateLicenses.ts`.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/components/settings/licenses.json');
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listDependencyDirectories(): string[] {
  const names = Object.keys(readManifest(APP_DIRECTORY).dependencies ?? {});
  return names
    .filter((name) => !name.startsWith('@genba/'))
    .map((name) => {
      const appCopy = path.join(APP_DIRECTORY, 'node_modules', name);
      return existsSync(appCopy) ? appCopy : path.join(REPOSITORY_DIRECTORY, 'node_modules', name);
    });
}

/** Exports the production bundles, and returns the source paths in their source maps. */
function listBundledSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'genba-licenses-'));
  const options = ['-p', 'ios', '-p', 'android', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  try {
    execFileSync('npx', ['expo', 'export', ...options], {
      cwd: APP_DIRECTORY,
      // The app's configuration requires `API_URL`. These bundles never run.
      env: { ...process.env, EXPO_OFFLINE: '1', API_URL: 'https://api.example.com' },
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function listBundledDirectories(): string[] {
  return listBundledSources()
    .flatMap((source) => PACKAGE_PATH_PATTERN.exec(source)?.[0] ?? [])
    .map((packagePath) => path.join(REPOSITORY_DIRECTORY, packagePath));
}

/** Returns the package's licence files as unwrapped paragraphs, or its declaration if it ships no such file. */
function readLicenseParagraphs(directory: string, { name, license }: Manifest): string[] {
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length === 0) return [`${name} is distributed under the ${license} licence.`];
  return texts
    .flatMap((text) => text.split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Stores each distinct paragraph once, because most licences differ only in their copyright line. */
function buildLicenseData(directories: string[]) {
  const directoriesByName = new Map(directories.map((directory) => [readManifest(directory).name, directory]));
  const paragraphs: string[] = [];
  const entries = [...directoriesByName]
    .sort(([leftName], [rightName]) => leftName.localeCompare(rightName, 'en'))
    .map(([name, directory]) => {
      const manifest = readManifest(directory);
      if (typeof manifest.license !== 'string') throw new Error(`package.json has no license string: name=${name}`);
      const paragraphIndexes = readLicenseParagraphs(directory, manifest).map((paragraph) => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      });
      return { name, license: manifest.license, paragraphIndexes };
    });
  return { entries, paragraphs };
}

async function writeLicenseData(): Promise<void> {
  const data = buildLicenseData([...new Set([...listBundledDirectories(), ...listDependencyDirectories()])]);
  const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(data), prettierOptions));
  console.log(`Wrote ${data.entries.length} packages to ${OUTPUT_PATH}`);
}

void writeLicenseData();
