import { build, type Rolldown } from 'vite';

export const API_BUNDLE_PATH = 'dev/server/dist/start-api.js';

/**
 * Bundles start-api.ts after each change, because tsx emits no decorator metadata for Nest.
 * Resolves after the first successful build.
 */
export async function watchApiBuild(): Promise<void> {
  const watcher = (await build({
    configFile: false,
    root: import.meta.dirname,
    logLevel: 'warn',
    // An emptied output directory would restart `node --watch` without its entry point.
    build: {
      ssr: 'start-api.ts',
      target: 'node20',
      sourcemap: true,
      emptyOutDir: false,
      watch: {},
    },
  })) as Rolldown.RolldownWatcher;

  await new Promise<void>((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'BUNDLE_END') resolve();
    });
  });
}
