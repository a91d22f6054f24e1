import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import * as channelRepository from '../repositories/channelRepository.js';
import * as panelRepository from '../repositories/panelRepository.js';
import {generateToken, hashToken} from './credentials.js';
import {BusEvent} from './eventBus.js';
import {publishPanels} from './panelService.js';
import {requireRecord} from './requireRecord.js';

const requireChannel = async (database, channelId) =>
  requireRecord(
    await channelRepository.findChannel(database, channelId),
    'channel',
  );

async function requireProgramChannel(database, channelId) {
  const channel = await requireChannel(database, channelId);
  if (channel.kind !== 'program') {
    throw new ProtocolError(
      ErrorCode.INVALID_TARGET,
      'Only a program feed can be published to, and this channel is a partyline',
    );
  }
  return channel;
}

async function assertNameAvailable(database, name, channelId) {
  const existingId = await channelRepository.findIdByName(database, name);
  if (existingId && existingId !== channelId) {
    throw new ProtocolError(
      ErrorCode.DUPLICATE_NAME,
      'Another channel already has this name',
      {field: 'name'},
    );
  }
}

export function createChannelService({pool, runChange}) {
  const createChannel = fields =>
    runChange(async ({database, queueEvent}) => {
      await assertNameAvailable(database, fields.name);
      const channel = await channelRepository.insertChannel(database, fields);
      queueEvent(BusEvent.CHANNEL_CHANGED, {channel});
      return channel;
    });

  /** Changes only the fields that are present. */
  const updateChannel = (channelId, fields) =>
    runChange(async change => {
      const {database, queueEvent} = change;
      const previousChannel = await requireChannel(database, channelId);
      const {name, kind, recording} = {...previousChannel, ...fields};
      // The type of every key on the channel depends on its kind.
      if (kind !== previousChannel.kind) {
        throw new ProtocolError(
          ErrorCode.INVALID_REQUEST,
          'The kind of a channel cannot be changed',
          {field: 'kind'},
        );
      }
      if (
        name === previousChannel.name &&
        recording === previousChannel.recording
      ) {
        return previousChannel;
      }
      await assertNameAvailable(database, name, channelId);
      const channel = await channelRepository.updateChannel(
        database,
        channelId,
        {name, recording},
      );
      queueEvent(BusEvent.CHANNEL_CHANGED, {channel});
      await publishPanels(
        change,
        await panelRepository.listOwnersTargetingChannel(database, channelId),
      );
      return channel;
    });

  const deleteChannel = channelId =>
    runChange(async change => {
      const {database, queueEvent} = change;
      await requireChannel(database, channelId);
      const ownerIds = await panelRepository.listOwnersTargetingChannel(
        database,
        channelId,
      );
      await channelRepository.deleteChannel(database, channelId);
      await panelRepository.deleteKeysWithoutTargets(database, ownerIds);
      await publishPanels(change, ownerIds);
      queueEvent(BusEvent.CHANNEL_DELETED, {channelId});
    });

  const saveIngestTokenHash = (channelId, tokenHash) =>
    runChange(async ({database, queueEvent}) => {
      const {hasIngestToken} = await requireProgramChannel(database, channelId);
      const channel = await channelRepository.updateIngestToken(
        database,
        channelId,
        tokenHash,
      );
      if (hasIngestToken) {
        queueEvent(BusEvent.INGEST_TOKEN_REVOKED, {channelId});
      }
      queueEvent(BusEvent.CHANNEL_CHANGED, {channel});
    });

  async function issueIngestToken(channelId) {
    const token = generateToken();
    await saveIngestTokenHash(channelId, hashToken(token));
    return token;
  }

  async function authenticateIngest(channelId, token) {
    const channel = await requireProgramChannel(pool, channelId);
    if (
      !token ||
      !(await channelRepository.matchesIngestToken(
        pool,
        channelId,
        hashToken(token),
      ))
    ) {
      throw new ProtocolError(
        ErrorCode.UNAUTHORIZED,
        'The ingest token is not valid for this feed',
      );
    }
    return channel;
  }

  return {
    listChannels: () => channelRepository.listChannels(pool),
    createChannel,
    updateChannel,
    deleteChannel,
    issueIngestToken,
    revokeIngestToken: channelId => saveIngestTokenHash(channelId, null),
    authenticateIngest,
  };
}
