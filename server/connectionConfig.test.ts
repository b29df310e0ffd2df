import { getLibpqEnvironment } from './connectionConfig';

test('a database URL becomes libpq variables', () => {
  const databaseUrl = 'postgresql://importer:p%40ss@db.example.org:6432/places?sslmode=verify-full';

  expect(getLibpqEnvironment(databaseUrl)).toEqual({
    PGHOST: 'db.example.org',
    PGPORT: '6432',
    PGUSER: 'importer',
    PGPASSWORD: 'p@ss',
    PGDATABASE: 'places',
    PGSSLMODE: 'verify-full',
  });
});

test('a socket directory can be given as the host parameter', () => {
  expect(getLibpqEnvironment('postgresql://importer@/places?host=/srv/socket').PGHOST).toBe(
    '/srv/socket',
  );
});
