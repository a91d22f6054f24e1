import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import fastifyStatic from '@fastify/static';

const CONSOLE_DIRECTORY = fileURLToPath(
  new URL('../../../../console/dist', import.meta.url),
);
const INDEX_FILE_NAME = 'index.html';
const routeOptions = {schema: {hide: true}};

export async function addConsoleRoutes(app) {
  await app.register(fastifyStatic, {root: CONSOLE_DIRECTORY, serve: false});

  for (const url of ['/', '/console']) {
    app.get(url, routeOptions, (_request, reply) =>
      reply.redirect('/console/'),
    );
  }

  app.get('/console/*', routeOptions, (request, reply) => {
    const filePath = request.params['*'];
    if (filePath.startsWith('assets/')) {
      // Vite puts a content hash in these file names.
      return reply.sendFile(filePath, {maxAge: '1y', immutable: true});
    }
    if (!existsSync(path.join(CONSOLE_DIRECTORY, INDEX_FILE_NAME))) {
      throw new ProtocolError(
        ErrorCode.NOT_FOUND,
        'The console is not built. Run "npm run build" on the server.',
      );
    }
    // A path without an extension is a route of the single-page app.
    return reply.sendFile(path.extname(filePath) ? filePath : INDEX_FILE_NAME);
  });
}
