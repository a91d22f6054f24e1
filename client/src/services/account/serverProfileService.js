import {PROTOCOL_VERSION, serverInfoSchema} from '@cuedial/protocol';
import {parseServerAddress} from '../../domain/serverAddress';
import {useSessionStore} from '../../stores/sessionStore';
import {UNREACHABLE_MESSAGE} from '../api/httpClient';

const STORAGE_KEY = 'serverProfile';
const FOREIGN_SERVER_MESSAGE = 'Not an intercom server';
const INSECURE_ADDRESS_MESSAGE =
  'Use a secure address that starts with https://';
const VERSION_MISMATCH_MESSAGE =
  'This server needs a different version of the app';

/** Finds, saves and restores the server that the app talks to. */
export const createServerProfileService = ({
  platform,
  accountRequests,
  realtime,
}) => {
  const saveProfile = async (baseUrl, name) => {
    const serverProfile = {
      id: baseUrl,
      baseUrl,
      name,
      lastUsedAt: new Date().toISOString(),
    };
    useSessionStore.setState({serverProfile});
    await platform.keyValueStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(serverProfile),
    );
  };

  /** `info` is undefined unless an intercom server answered. */
  const probeOrigin = origin =>
    accountRequests.getServerInfo(origin).then(
      body => ({
        hasResponse: true,
        info: serverInfoSchema.safeParse(body).data,
      }),
      ({hasResponse}) => ({hasResponse}),
    );

  const findServer = async origins => {
    let hasForeignResponse = false;
    for (const origin of origins) {
      const {hasResponse, info} = await probeOrigin(origin);
      if (info) {
        return {origin, info};
      }
      hasForeignResponse ||= hasResponse;
    }
    throw new Error(
      hasForeignResponse ? FOREIGN_SERVER_MESSAGE : UNREACHABLE_MESSAGE,
    );
  };

  const refreshName = async () => {
    const {serverProfile} = useSessionStore.getState();
    const {info} = await probeOrigin(serverProfile.baseUrl);
    if (info && useSessionStore.getState().serverProfile === serverProfile) {
      await saveProfile(serverProfile.baseUrl, info.name);
    }
  };

  realtime.subscribe('connect', refreshName);

  return {
    async loadProfile() {
      return JSON.parse(await platform.keyValueStorage.getItem(STORAGE_KEY));
    },

    /** Rejects with an error whose message is for the user. */
    async selectServer(addressText) {
      const candidates = parseServerAddress(addressText);
      const allowedCandidates = candidates.filter(
        ({isSecure}) => isSecure || platform.isDebugBuild,
      );
      if (candidates.length > 0 && allowedCandidates.length === 0) {
        throw new Error(INSECURE_ADDRESS_MESSAGE);
      }
      const {origin, info} = await findServer(
        allowedCandidates.map(candidate => candidate.origin),
      );
      if (info.protocolVersion !== PROTOCOL_VERSION) {
        throw new Error(VERSION_MISMATCH_MESSAGE);
      }
      await saveProfile(origin, info.name);
    },
  };
};
