export const AudioRoute = Object.freeze({
  SPEAKER: 'speaker',
  WIRED: 'wired',
  BLUETOOTH: 'bluetooth',
});

const isHeadset = route =>
  route === AudioRoute.WIRED || route === AudioRoute.BLUETOOTH;

/**
 * Interprets a route change. `previous` and `next` are `{route, availableRoutes}`.
 *
 * A newly connected headset becomes the preferred route. While `isEnumerating`, the system is still
 * listing devices that were connected before the session started, so an existing preference stands,
 * except the loudspeaker for talent, whose on-air microphone would pick it up.
 */
export function resolveRouteChange({
  previous,
  next,
  preferredRoute,
  isEnumerating,
  isTalent,
}) {
  const connectedHeadset = next.availableRoutes.find(
    route => isHeadset(route) && !previous.availableRoutes.includes(route),
  );
  const keepsPreference =
    isEnumerating &&
    (isTalent ? isHeadset(preferredRoute) : preferredRoute !== null);
  const isUnrequestedSpeaker =
    next.route === AudioRoute.SPEAKER && preferredRoute !== AudioRoute.SPEAKER;

  return {
    preferredRoute:
      connectedHeadset && !keepsPreference ? connectedHeadset : preferredRoute,
    isHeadsetLost:
      isHeadset(previous.route) &&
      (isUnrequestedSpeaker || !next.availableRoutes.includes(previous.route)),
  };
}

/** Whether audio that the user expects in a headset would come from the loudspeaker. */
export function isHeadsetMissing({route, preferredRoute}) {
  return isHeadset(preferredRoute) && !isHeadset(route);
}
