import { defineConfig } from 'vite';

// Vite emits the decorator metadata that Nest needs and bundles the workspace packages.
export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/create-clinic.ts'],
      // A flat output directory keeps the relative paths of src/paths.ts valid.
      output: { chunkFileNames: '[name].js' },
    },
  },
});
