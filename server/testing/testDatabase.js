import {randomBytes} from 'node:crypto';
import pg from 'pg';

/** Returns DATABASE_URL with its database, which need not exist, replaced by `name`. */
function buildDatabaseUrl(name) {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432',
  );
  url.pathname = name;
  return url.href;
}

const maintenanceUrl = buildDatabaseUrl('postgres');

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = new pg.Client({connectionString: databaseUrl});
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `cuedial_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${name}`).catch(
    error => {
      throw new Error(
        `Tests need a PostgreSQL server at DATABASE_URL (default: user postgres at 127.0.0.1:5432): ${error.message}`,
        {cause: error},
      );
    },
  );
  return {
    url: buildDatabaseUrl(name),
    drop: () =>
      queryDatabase(
        maintenanceUrl,
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      ),
  };
}
