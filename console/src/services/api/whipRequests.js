import {httpClient} from './httpClient';

const OFFER_TIMEOUT_MS = 5000;

export const getWhipUrl = channelId =>
  `${window.location.origin}/whip/${channelId}`;

export const createWhipSession = async ({channelId, token, offerSdp}) => {
  const response = await httpClient.post(getWhipUrl(channelId), offerSdp, {
    withoutSession: true,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/sdp',
    },
    timeout: OFFER_TIMEOUT_MS,
  });
  return {answerSdp: response.data, sessionUrl: response.headers.location};
};

export const deleteWhipSession = ({sessionUrl, token}) =>
  httpClient.delete(sessionUrl, {
    withoutSession: true,
    headers: {Authorization: `Bearer ${token}`},
  });
