import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getFirstPageByteCount, getIosExportByteCount } from './bundle-sizes';

const MAX_IOS_EXPORT_BYTE_COUNT = 6_900_000;
const MAX_FIRST_PAGE_BYTE_COUNT = 250_000;

const OUTPUT_DIRECTORIES = ['apps/api/dist', 'apps/portal/dist', 'apps/mobile/dist'];
// Source maps name a module relative to the output directory or to the repository root.
const UNSHIPPED_MODULE_PATTERN = /^[./]*(dev|tests)\/|node_modules\/react-native-web\//;

function listBundledModules(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(outputDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  const summary = `${label}: ${byteCount} bytes, with a budget of ${maxByteCount}.`;
  assert.ok(byteCount <= maxByteCount, summary);
  console.log(summary);
}

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  const modules = listBundledModules(outputDirectory);
  const unshippedModules = modules.filter((path) => UNSHIPPED_MODULE_PATTERN.test(path));
  assert.notEqual(modules.length, 0, `${outputDirectory} has no source map to check`);
  assert.equal(
    unshippedModules.length,
    0,
    `${outputDirectory} contains ${unshippedModules.join(', ')}`,
  );
  console.log(`${outputDirectory}: none of ${modules.length} modules is from dev/ or tests/.`);
}

checkSize(
  'Gzipped JavaScript of the first portal page',
  getFirstPageByteCount('apps/portal/dist'),
  MAX_FIRST_PAGE_BYTE_COUNT,
);
checkSize(
  'iOS bytecode and assets',
  getIosExportByteCount('apps/mobile/dist'),
  MAX_IOS_EXPORT_BYTE_COUNT,
);
