import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

export function embeddedFolder(dataDir) {
  return path.join(dataDir, 'database');
}

export function hasEmbeddedDatabase(dataDir) {
  return existsSync(path.join(embeddedFolder(dataDir), 'PG_VERSION'));
}

/** Which database these settings lead to, in words that hold no password. */
export function describeDatabase({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `embedded, in ${dataDir} (DATABASE_URL is not set)`;
  // The driver fills in what the URL leaves out.
  const { database, host, port } = new pg.Client(databaseUrl);
  return `PostgreSQL, “${database}” at ${host}, port ${port}`;
}
