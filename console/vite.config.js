import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // One chunk on purpose: a lazy chunk disappears when the server is upgraded, and the reload
  // that recovers from this would interrupt a feed that the tab is publishing.
  build: {chunkSizeWarningLimit: 1400},
});
