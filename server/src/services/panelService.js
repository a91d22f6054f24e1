import {randomUUID} from 'node:crypto';
import {ErrorCode, getTargetUserIds, ProtocolError} from '@cuedial/protocol';
import * as channelRepository from '../repositories/channelRepository.js';
import * as panelRepository from '../repositories/panelRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import {BusEvent} from './eventBus.js';
import {assertValidKeys, copyKeys} from './panelRules.js';
import {requireRecord} from './requireRecord.js';

const assignKeyIds = keys =>
  keys.map(key => ({...key, id: key.id ?? randomUUID()}));

async function requirePanel(database, userId) {
  const [panel] = await panelRepository.listPanels(database, [userId]);
  return requireRecord(panel, 'user');
}

/** Raises the version of each panel of `ownerIds`, announces it, and returns the panels. */
export async function publishPanels({database, queueEvent}, ownerIds) {
  await panelRepository.incrementVersions(database, ownerIds);
  const panels = await panelRepository.listPanels(database, ownerIds);
  panels.forEach(panel => queueEvent(BusEvent.PANEL_CHANGED, {panel}));
  return panels;
}

export const createPanelService = ({pool, runChange}) => ({
  getPanel: userId => requirePanel(pool, userId),

  savePanel: (userId, {layout, version, keys: keyInputs}) =>
    runChange(async change => {
      const {database} = change;
      const storedPanel = await requirePanel(database, userId);
      if (version !== undefined && version !== storedPanel.version) {
        throw new ProtocolError(
          ErrorCode.PANEL_CONFLICT,
          'This panel was changed by someone else while you were editing it',
        );
      }
      const keys = assignKeyIds(keyInputs);
      assertValidKeys(keys, {
        ownerId: userId,
        channelKindsById: await channelRepository.findKinds(
          database,
          keys.flatMap(key => key.targetChannelIds),
        ),
        existingUserIds: await userRepository.findExistingIds(
          database,
          keys.flatMap(getTargetUserIds),
        ),
        otherPanelKeyIds: await panelRepository.findKeyIdsOnOtherPanels(
          database,
          storedPanel.id,
          keys.map(key => key.id),
        ),
      });
      await panelRepository.replaceContents(database, layout, [
        {id: storedPanel.id, keys},
      ]);
      const [panel] = await publishPanels(change, [userId]);
      return panel;
    }),

  /** Replaces the panels of all `userIds`, or of none if one of them does not exist. */
  copyPanel: (sourceUserId, userIds) =>
    runChange(async change => {
      const {database} = change;
      const sourcePanel = await requirePanel(database, sourceUserId);
      const ownerIds = [...new Set(userIds)].filter(id => id !== sourceUserId);
      const targetPanels = await panelRepository.listPanels(database, ownerIds);
      if (targetPanels.length < ownerIds.length) {
        throw new ProtocolError(
          ErrorCode.INVALID_TARGET,
          'One of the chosen users no longer exists',
          {field: 'userIds'},
        );
      }
      await panelRepository.replaceContents(
        database,
        sourcePanel.layout,
        targetPanels.map(panel => ({
          id: panel.id,
          keys: assignKeyIds(copyKeys(sourcePanel.keys, panel)),
        })),
      );
      await publishPanels(change, ownerIds);
    }),
});
