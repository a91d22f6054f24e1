import {fileURLToPath} from 'node:url';
import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {runner as runMigrations} from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

// The timeout releases the locks of a transaction whose connection was silently lost.
const BEGIN_STATEMENT =
  "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '10s'";

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_CODE_PATTERN = /^(08|53|57)/;

const isOutage = error =>
  !(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code);

// A host name with several addresses fails with an AggregateError that has no message.
const describeError = error => error.message || error.code;

/** Applies pending migrations. Throws a one-line error that names DATABASE_URL. */
export async function migrateDatabase({databaseUrl, logger}) {
  const logStep = message => logger.debug(message);
  let client;
  try {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', error => logStep(describeError(error)));
    await client.connect();
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: logStep,
    });
  } catch (error) {
    throw new Error(
      `Cannot use the database at DATABASE_URL: ${describeError(error)}`,
      {cause: error},
    );
  } finally {
    await client?.end();
  }
}

/**
 * Creates a connection pool whose calls reject with the code `unavailable` during a database
 * outage. Repositories take either the pool or a transaction as their `database` parameter.
 */
export function createPool({databaseUrl, logger}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });

  const logOutage = error =>
    logger.warn({cause: describeError(error)}, 'Database connection failed');
  pool.on('error', logOutage);

  function throwTranslatedError(error) {
    if (!isOutage(error)) {
      throw error;
    }
    logOutage(error);
    throw new ProtocolError(
      ErrorCode.UNAVAILABLE,
      'The server cannot reach its database. Try again shortly.',
    );
  }

  const bindQuery = connection => (sql, values) =>
    connection.query(sql, values).catch(throwTranslatedError);

  /** Runs `operation(database)` in a transaction, and rolls back if it throws. */
  async function runTransaction(operation) {
    const client = await pool.connect().catch(throwTranslatedError);
    const query = bindQuery(client);
    let isReusable = false;
    client.on('error', logOutage);
    try {
      await query(BEGIN_STATEMENT);
      const result = await operation({query});
      await query('COMMIT');
      isReusable = true;
      return result;
    } catch (error) {
      if (error.code !== ErrorCode.UNAVAILABLE) {
        await query('ROLLBACK');
        isReusable = true;
      }
      throw error;
    } finally {
      client.off('error', logOutage);
      client.release(!isReusable);
    }
  }

  let closePromise;
  return {
    query: bindQuery(pool),
    runTransaction,
    close: () => (closePromise ??= pool.end()),
  };
}
