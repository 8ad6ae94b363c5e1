import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORIES = ['apps/api/dist', 'apps/portal/dist', 'apps/mobile/dist'];
// Source maps name a module relative to the output directory or to the repository root.
const UNSHIPPED_MODULE_PATTERN = /^[./]*(dev|tests)\/|node_modules\/react-native-web\//;

function listBundledModules(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(outputDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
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
