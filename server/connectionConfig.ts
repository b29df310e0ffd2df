import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import type { ClientConfig } from 'pg';
import { parse, parseIntoClientConfig } from 'pg-connection-string';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Resolves an omitted host and user as psql does. The defaults of `pg` are TCP, where Linux
 * distributions require a password, and $USER, which containers do not set.
 */
export function getConnectionConfig(databaseUrl: string): ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  const localHost = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : 'localhost';
  return {
    ...config,
    host: config.host || process.env.PGHOST || localHost,
    user: config.user || process.env.PGUSER || userInfo().username,
  };
}

/** The same connection as libpq variables, which keep the password off a child's command line. */
export function getLibpqEnvironment(databaseUrl: string): Record<string, string> {
  const { host, port, user, password, database } = getConnectionConfig(databaseUrl);
  const { sslmode, sslcert, sslkey, sslrootcert } = parse(databaseUrl);
  const variables = {
    PGHOST: host,
    PGPORT: port,
    PGUSER: user,
    PGPASSWORD: password,
    PGDATABASE: database,
    PGSSLMODE: sslmode,
    PGSSLCERT: sslcert,
    PGSSLKEY: sslkey,
    PGSSLROOTCERT: sslrootcert,
  };
  return Object.fromEntries(
    Object.entries(variables)
      .filter(([, value]) => value)
      .map(([name, value]) => [name, String(value)]),
  );
}
