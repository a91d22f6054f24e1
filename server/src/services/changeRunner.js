import pLimit from 'p-limit';

/** Arbitrary key of the PostgreSQL advisory lock that guards the show configuration. */
const CONFIGURATION_LOCK_KEY = 0x63756564;

/**
 * Creates `runChange(operation)`, through which every change to users, channels, panels and
 * settings passes. `operation({database, queueEvent})` runs in a transaction, and its queued bus
 * events are emitted after the commit.
 *
 * Changes run one at a time, so a rule that was checked still holds at the commit and listeners
 * see changes in commit order. The lock extends this to `admin:create`, which is another process.
 */
export function createChangeRunner({pool, bus}) {
  const runExclusively = pLimit(1);

  async function commitChange(operation) {
    const events = [];
    const queueEvent = (name, payload) => events.push({name, payload});
    const result = await pool.runTransaction(async database => {
      await database.query('SELECT pg_advisory_xact_lock($1)', [
        CONFIGURATION_LOCK_KEY,
      ]);
      return operation({database, queueEvent});
    });
    for (const {name, payload} of events) {
      try {
        bus.emit(name, payload);
      } catch (error) {
        // The change is committed, so the remaining events and the response must still follow.
        bus.emit('error', error);
      }
    }
    return result;
  }

  return operation => runExclusively(commitChange, operation);
}
