import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

interface ExportMetadata {
  fileMetadata: { ios: { bundle: string; assets: { path: string }[] } };
}

/** The Hermes bytecode and assets that `expo export` wrote for iOS. */
export function getIosExportByteCount(outputDirectory: string): number {
  const json = readFileSync(join(outputDirectory, 'metadata.json'), 'utf8');
  const { bundle, assets } = (JSON.parse(json) as ExportMetadata).fileMetadata.ios;
  return [bundle, ...assets.map(({ path }) => path)].reduce(
    (byteCount, path) => byteCount + statSync(join(outputDirectory, path)).size,
    0,
  );
}

/** The gzipped scripts that index.html loads or preloads. They include the sign-in page. */
export function getFirstPageByteCount(outputDirectory: string): number {
  const html = readFileSync(join(outputDirectory, 'index.html'), 'utf8');
  const scriptPaths = html.match(/assets\/[^"]+\.js/g);
  assert.ok(scriptPaths, `${outputDirectory}/index.html has no script to measure`);
  return scriptPaths.reduce(
    (byteCount, path) => byteCount + gzipSync(readFileSync(join(outputDirectory, path))).length,
    0,
  );
}
