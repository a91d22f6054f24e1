import {
  createSdpError,
  describeOpusMedia,
  parseSdp,
  readRemoteTransport,
  writeSdp,
} from './transportSdp.js';

const MAX_MEDIA_COUNT = 16;
const MID_PATTERN = /^[\w.-]{1,32}$/;

function findOpusPayloadType(session, media) {
  const direction = media.direction ?? session.direction ?? 'sendrecv';
  const isEnabled = media.port !== 0 || media.bundleOnly;
  if (media.type !== 'audio' || !isEnabled || !direction.startsWith('send')) {
    return undefined;
  }
  return media.rtp.find(
    ({codec, payload}) =>
      /^opus$/i.test(codec) && Number.isInteger(payload) && payload <= 127,
  )?.payload;
}

/** Selects the first m-line of a WHIP offer that sends Opus, or throws `invalid_sdp`. */
export function readIngestOffer(sdp) {
  const session = parseSdp(sdp);
  const mediaList = session.media;
  if (mediaList.length > MAX_MEDIA_COUNT) {
    throw createSdpError(`The offer has more than ${MAX_MEDIA_COUNT} m-lines`);
  }
  const audio = mediaList.find(
    media => findOpusPayloadType(session, media) !== undefined,
  );
  if (!audio) {
    throw createSdpError('The offer has no m-line that sends Opus audio');
  }
  if (!mediaList.every(({type, mid = ''}) => type && MID_PATTERN.test(mid))) {
    throw createSdpError('Every m-line needs a media type and a valid a=mid');
  }
  return {
    mediaList,
    audio,
    payloadType: findOpusPayloadType(session, audio),
    transport: readRemoteTransport(session, audio, [
      'actpass',
      'active',
      'passive',
    ]),
  };
}

/** Answers a result of `readIngestOffer`: accepts its Opus m-line and rejects all others. */
export function writeIngestAnswer(
  {mediaList, audio, payloadType},
  localTransport,
) {
  return writeSdp(
    mediaList.map(media => {
      const {type, protocol, payloads, mid} = media;
      return media === audio
        ? describeOpusMedia({
            ...localTransport,
            mid,
            payloadType,
            direction: 'recvonly',
            // A browser's default of 32 kbit/s is meant for speech.
            formatParameters: ['maxaveragebitrate=64000'],
          })
        : {type, port: 0, protocol, payloads, mid};
    }),
  );
}
