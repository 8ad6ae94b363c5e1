import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React and the router rarely change, so their chunk stays cached across releases.
const frameworkChunk = {
  name: 'react',
  test: /node_modules[\\/](react|react-dom|react-router)[\\/]/,
};

export default defineConfig({
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: [frameworkChunk] } } } },
});
