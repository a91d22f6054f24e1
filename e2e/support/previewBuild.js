import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';

const configFile = fileURLToPath(
  import.meta.resolve('@cuedial/dev/preview/vite.config.js'),
);

/** Builds the app for the browser into a temporary directory and serves it on a free port. */
export const servePreviewBuild = async () => {
  const outDir = await mkdtemp(path.join(tmpdir(), 'cuedial-preview-'));
  const config = {
    configFile,
    logLevel: 'error',
    // Unminified code keeps the stack traces of page errors readable.
    build: {outDir, minify: false},
    preview: {host: '127.0.0.1', port: 0},
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    close: async () => {
      await server.close();
      await rm(outDir, {recursive: true, force: true});
    },
  };
};
