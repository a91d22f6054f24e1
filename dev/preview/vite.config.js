import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// `.web.js` comes first because it selects the libraries' own web code.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  appType: 'mpa',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  // Default imports from CommonJS follow `__esModule`, as in Metro; the slider depends on it.
  legacy: {inconsistentCjsInterop: true},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {rolldownOptions: {input: ['index.html', 'device.html'], moduleTypes}},
}));
