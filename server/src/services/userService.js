import {
  ErrorCode,
  LIMITS,
  ProtocolError,
  SessionRevokedReason,
} from '@cuedial/protocol';
import * as panelRepository from '../repositories/panelRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import {hashPassword} from './credentials.js';
import {BusEvent} from './eventBus.js';
import {publishPanels} from './panelService.js';
import {requireRecord} from './requireRecord.js';
import {revokeSessions} from './sessionService.js';

const isEnabledAdministrator = user => user.role === 'admin' && !user.disabled;

const requireUser = async (database, userId) =>
  requireRecord(await userRepository.findUser(database, userId), 'user');

async function assertUsernameAvailable(database, username, userId) {
  const account = await userRepository.findAccount(database, username);
  if (account && account.id !== userId) {
    throw new ProtocolError(
      ErrorCode.DUPLICATE_NAME,
      'Another user already has this username',
      {field: 'username'},
    );
  }
}

/** Call after changing or deleting `previousUser`; the error rolls the change back. */
async function assertAdministratorRemains(database, previousUser) {
  if (
    isEnabledAdministrator(previousUser) &&
    !(await userRepository.hasAdministrator(database))
  ) {
    throw new ProtocolError(
      ErrorCode.LAST_ADMINISTRATOR,
      'This is the last administrator. Make another user an administrator first.',
    );
  }
}

async function insertUser({database, queueEvent}, fields) {
  await assertUsernameAvailable(database, fields.username);
  const userId = await userRepository.insertUser(database, fields);
  await panelRepository.insertPanel(database, userId);
  const user = await userRepository.findUser(database, userId);
  queueEvent(BusEvent.USER_CHANGED, {user});
  return user;
}

async function applyUserChanges(change, userId, fields) {
  const {database, queueEvent} = change;
  const previousUser = await requireUser(database, userId);
  if (fields.username !== undefined) {
    await assertUsernameAvailable(database, fields.username, userId);
  }
  const user = await userRepository.updateUser(database, {
    ...previousUser,
    ...fields,
  });
  await assertAdministratorRemains(database, previousUser);

  if (user.disabled) {
    await revokeSessions(change, {userId}, SessionRevokedReason.DISABLED);
  } else if (fields.passwordHash) {
    await revokeSessions(change, {userId}, SessionRevokedReason.PASSWORD_RESET);
  } else if (user.role !== previousUser.role) {
    await revokeSessions(
      change,
      {userId, client: 'console'},
      SessionRevokedReason.ROLE_CHANGED,
    );
  }
  queueEvent(BusEvent.USER_CHANGED, {user});
  if (
    user.role !== previousUser.role ||
    user.displayName !== previousUser.displayName
  ) {
    const ownerIds = await panelRepository.listOwnersTargetingUser(
      database,
      userId,
    );
    await publishPanels(change, [userId, ...ownerIds]);
  }
  return user;
}

async function removeUser(change, userId) {
  const {database, queueEvent} = change;
  const user = await requireUser(database, userId);
  const ownerIds = await panelRepository.listOwnersTargetingUser(
    database,
    userId,
  );
  await userRepository.lockUser(database, userId);
  await revokeSessions(change, {userId}, SessionRevokedReason.DELETED);
  await userRepository.deleteUser(database, userId);
  await assertAdministratorRemains(database, user);
  await panelRepository.deleteKeysWithoutTargets(database, ownerIds);
  await publishPanels(change, ownerIds);
  queueEvent(BusEvent.USER_DELETED, {userId});
}

// Passwords are hashed before `runChange`, so that other changes do not wait for argon2.
export const createUserService = ({pool, runChange}) => ({
  listUsers: () => userRepository.listUsers(pool),
  getUser: userId => requireUser(pool, userId),
  hasAdministrator: () => userRepository.hasAdministrator(pool),

  async createUser({password, ...fields}) {
    const passwordHash = await hashPassword(password);
    return runChange(change => insertUser(change, {...fields, passwordHash}));
  },

  /** Changes only the fields that are present. */
  async updateUser(userId, {password, ...fields}) {
    const passwordHash = password && (await hashPassword(password));
    return runChange(change =>
      applyUserChanges(change, userId, {...fields, passwordHash}),
    );
  },

  deleteUser: userId => runChange(change => removeUser(change, userId)),

  /** Creates an administrator, or makes the existing user one, enabled and with this password. */
  async saveAdministrator({username, password}) {
    const fields = {
      passwordHash: await hashPassword(password),
      role: 'admin',
      disabled: false,
    };
    return runChange(async change => {
      const account = await userRepository.findAccount(
        change.database,
        username,
      );
      const displayName = Array.from(username)
        .slice(0, LIMITS.maxNameLength)
        .join('');
      const user = account
        ? await applyUserChanges(change, account.id, fields)
        : await insertUser(change, {...fields, username, displayName});
      return {user, isCreated: !account};
    });
  },

  saveLocationLabel: (userId, locationLabel) =>
    userRepository.updateLocationLabel(pool, userId, locationLabel),
  saveLastSeen: (userId, lastSeenAt) =>
    userRepository.updateLastSeen(pool, userId, lastSeenAt),
});
