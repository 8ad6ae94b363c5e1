import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_IOS_EXPORT_BYTE_COUNT = 6_900_000;

const OUTPUT_DIRECTORIES = ['apps/api/dist', 'apps/portal/dist', 'apps/mobile/dist'];
// Source maps name a module relative to the output directory or to the repository root.
const UNSHIPPED_MODULE_PATTERN = /^[./]*(dev|tests)\/|node_modules\/react-native-web\//;

interface ExportMetadata {
  fileMetadata: { ios: { bundle: string; assets: { path: string }[] } };
}

function listBundledModules(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(outputDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

/** The Hermes bytecode and assets that `expo export` wrote for iOS. */
function getIosExportByteCount(outputDirectory: string): number {
  const json = readFileSync(join(outputDirectory, 'metadata.json'), 'utf8');
  const { bundle, assets } = (JSON.parse(json) as ExportMetadata).fileMetadata.ios;
  return [bundle, ...assets.map(({ path }) => path)].reduce(
    (byteCount, path) => byteCount + statSync(join(outputDirectory, path)).size,
    0,
  );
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

const iosByteCount = getIosExportByteCount('apps/mobile/dist');
const sizeSummary = `iOS bytecode and assets: ${iosByteCount} bytes, with a budget of ${MAX_IOS_EXPORT_BYTE_COUNT}.`;
assert.ok(iosByteCount <= MAX_IOS_EXPORT_BYTE_COUNT, sizeSummary);
console.log(sizeSummary);
