/**
 * Writes the data of the Licences screen: the app's dependencies and theirs, apart from build tools.
 * Run it with `npm run generate:licenses`.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/components/settings/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** Dependencies that never reach a phone: our workspaces, types, build tools, and Firebase's web SDK. */
const UNSHIPPED_PATTERNS = [
  /^@(genba|types)\//,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro|plist|prebuild|require-utils|schema-utils|spawn-async)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime$)|babel-|metro-(?!runtime$)|@?jest)/,
  /^(expo-modules-autolinking|hermes-compiler|react-devtools-core|commander|glob|tinyglobby|yargs|ws|firebase)$/,
];

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Finds a dependency as Node does, in the nearest `node_modules` at or above `directory`. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === REPOSITORY_DIRECTORY) throw new Error(`Package is not installed: name=${name}`);
  return findPackageDirectory(name, path.dirname(directory));
}

function listRuntimePackageDirectories(): string[] {
  const directories = new Set([APP_DIRECTORY]);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!UNSHIPPED_PATTERNS.some((pattern) => pattern.test(name))) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete(APP_DIRECTORY);
  return [...directories];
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
  const data = buildLicenseData(listRuntimePackageDirectories());
  const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(data), prettierOptions));
  console.log(`Wrote ${data.entries.length} packages to ${OUTPUT_PATH}`);
}

void writeLicenseData();
