import {
  ClientEvent,
  ProtocolError,
  REPLY_KEY_ID,
  ServerEvent,
} from '@cuedial/protocol';
import {createApiClient, signIn} from './apiClient.js';
import {createMediaClient} from './mediaClient.js';
import {connectSocket} from './socketClient.js';

/**
 * Signs in a user of `createShow` as a headless app that listens to all of their keys.
 *
 * With `frequencyHz` it sends that tone all the time, whether or not a key is open, so that only
 * the server's gate decides who hears it. It never reconnects by itself. Keys are named by label;
 * the label 'Reply' selects the Reply key. Methods reject with a `ProtocolError` when refused,
 * except `request`, which resolves to the acknowledgement.
 */
export const connectIntercomClient = async (
  server,
  {username, password},
  {frequencyHz, withMedia = true} = {},
) => {
  const session = await signIn(server.url, {username, password});
  const api = createApiClient(server.url, session.accessToken);
  const socketClient = await connectSocket(server.url, session.accessToken);

  const sendEvent = async (event, payload) => {
    const response = await socketClient.sendRequest(event, payload);
    if (!response.ok) {
      throw new ProtocolError(response.code, response.message);
    }
    return response;
  };

  const getKeyId = label =>
    label === 'Reply'
      ? REPLY_KEY_ID
      : client.panel.keys.find(key => key.label === label).id;

  const client = {
    ...socketClient,
    session,
    api,
    userId: session.user.id,
    panel: null,
    media: null,
    getKeyId,

    /** Fetches the panel and listens to all of its keys. */
    async refreshPanel() {
      client.panel = await api.get('/panel');
      await sendEvent(ClientEvent.LISTEN_SET, {
        keyIds: client.panel.keys.map(key => key.id),
      });
    },

    /** Makes a media connection, in place of the previous one. */
    async connectMedia() {
      client.media?.close();
      client.media = createMediaClient();
      const offer = await sendEvent(ClientEvent.MEDIA_CONNECT, {});
      await sendEvent(ClientEvent.MEDIA_ANSWER, {
        sdp: await client.media.answerOffer(offer.sdp),
      });
      await client.media.waitUntilConnected();
      if (frequencyHz) {
        client.media.startTone(frequencyHz);
      }
    },

    startTalk: (...labels) =>
      sendEvent(ClientEvent.TALK_START, {
        keyIds: labels.map(getKeyId),
        panelVersion: client.panel.version,
        replyUserId:
          client.listPayloads(ServerEvent.TALK_STATE).at(-1)?.replyUserId ??
          undefined,
      }),
    stopTalk: (...labels) =>
      sendEvent(ClientEvent.TALK_STOP, {keyIds: labels.map(getKeyId)}),
    setListenKeys: (...labels) =>
      sendEvent(ClientEvent.LISTEN_SET, {keyIds: labels.map(getKeyId)}),
    sendCall: label =>
      sendEvent(ClientEvent.CALL_SEND, {keyId: getKeyId(label)}),
    measureToneDb: toneHz => client.media.measureToneDb(toneHz),

    close() {
      socketClient.close();
      client.media?.close();
    },
  };

  try {
    await client.refreshPanel();
    if (withMedia) {
      await client.connectMedia();
    }
  } catch (error) {
    client.close();
    throw error;
  }
  return client;
};
