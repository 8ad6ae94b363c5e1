import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    sourcemap: 'hidden',
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            // React and the router rarely change, so their chunk stays cached across releases.
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
            // The entry's other modules compress better as one chunk than as a dozen.
            { name: 'shell', tags: ['$initial'] },
            // Each module that several lazy pages share would otherwise cost its own request.
            { name: 'shared', minShareCount: 4 },
          ],
        },
      },
    },
  },
});
