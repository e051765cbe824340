/** Usage: tsx scripts/check-native-syntax.ts [directory]. It parses only: types and API names need the real SDKs. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };
const DEFAULT_DIRECTORY = path.resolve(__dirname, '../apps/mobile/modules');

/** The parser wraps unexpected tokens in an `ERROR` node, and inserts a missing token as an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR') return [node];
  const isMissingToken = node.isLeaf() && node.text() === '' && node.parent() !== null;
  return isMissingToken ? [node] : node.children().flatMap(findErrorNodes);
}

function listSyntaxErrors(filePath: string, language: string): string[] {
  return findErrorNodes(parse(language, readFileSync(filePath, 'utf8')).root()).map((node) => {
    const { line, column } = node.range().start;
    const problem = node.kind() === 'ERROR' ? 'unexpected token' : `missing ${node.kind()}`;
    return `${filePath}:${line + 1}:${column + 1}: ${problem}`;
  });
}

registerDynamicLanguage({ kotlin, swift });

const directory = process.argv[2] ?? DEFAULT_DIRECTORY;
const sourceFiles = readdirSync(directory, { recursive: true, encoding: 'utf8' }).flatMap((relativePath) => {
  const language = LANGUAGES_BY_EXTENSION[path.extname(relativePath)];
  return language ? [{ filePath: path.join(directory, relativePath), language }] : [];
});
if (sourceFiles.length === 0) throw new Error(`No Swift or Kotlin file found: directory=${directory}`);

const errors = sourceFiles.flatMap(({ filePath, language }) => listSyntaxErrors(filePath, language));
errors.forEach((error) => console.error(error));
console.log(`Parsed ${sourceFiles.length} Swift and Kotlin files: ${errors.length} syntax errors.`);
process.exitCode = errors.length > 0 ? 1 : 0;
