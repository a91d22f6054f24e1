import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

const createClient = connectionString =>
  new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

const runStatement = async (client, sql) => {
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
};

const ensureDatabase = async databaseUrl => {
  const client = createClient(databaseUrl);
  try {
    await runStatement(client, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    // Not `new URL`, which rejects the empty host of a Unix socket address.
    const maintenanceUrl = databaseUrl.replace(
      /^(\w+:\/\/[^/?]*)[^?]*/,
      '$1/postgres',
    );
    await runStatement(
      createClient(maintenanceUrl),
      `CREATE DATABASE ${pg.escapeIdentifier(client.database)}`,
    );
  }
};

export const createDatabaseIfMissing = databaseUrl =>
  ensureDatabase(databaseUrl).catch(error => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL ` +
        'to a URL such as postgres://user:password@127.0.0.1:5432/cuedial_dev',
      {cause: error},
    );
  });
