import {assertAdministrator} from '../../services/sessionService.js';

export const readBearerToken = request =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Adds the `onRequest` hooks `app.requireUser` and `app.requireAdministrator`, which set `request.session`. */
export function addAuthenticationHooks(app, {sessions}) {
  app.decorateRequest('session', null);

  app.decorate('requireUser', async request => {
    request.session = await sessions.authenticateToken(
      readBearerToken(request),
    );
  });

  app.decorate('requireAdministrator', async request => {
    await app.requireUser(request);
    assertAdministrator(request.session.user);
  });
}
