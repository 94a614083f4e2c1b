import { createTemporaryDatabase } from '../dev/stack/database';
import { expect, test } from './support/fixtures';

test('two processes start at once on an empty database', async ({ cleanup, startServer }) => {
  const databaseUrl = await createTemporaryDatabase(cleanup);

  const stacks = await Promise.all([startServer({ databaseUrl }), startServer({ databaseUrl })]);

  for (const { apiUrl } of stacks) expect((await fetch(`${apiUrl}/health`)).status).toBe(200);
});

test('the server exits if PostgreSQL is down at start-up', async ({ startServer, postgres }) => {
  await postgres.stop('fast');

  await expect(startServer()).rejects.toThrow('cannot connect to DATABASE_URL');
});

test('the server exits on the schema of a newer release', async ({ startServer }) => {
  const { database, server } = await startServer();
  await server.stop();
  await database.query(
    `INSERT INTO _sqlx_migrations (version, description, success, checksum, execution_time)
     VALUES (9999, 'newer release', true, '', 0)`,
  );

  await expect(server.start()).rejects.toThrow(/cannot migrate the database: .*9999/);
});
