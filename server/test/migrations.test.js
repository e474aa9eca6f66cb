import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { startProductionServer } from '../../dev/testing/productionServer.js';

test('processes that start together on an empty database all become healthy', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());

  const statuses = await Promise.all(
    [1, 2, 3].map(async () => {
      const server = await startProductionServer({ DATABASE_URL: database.url });
      onTestFinished(() => server.stop());
      return (await fetch(`${server.apiUrl}/health`)).status;
    }),
  );

  expect(statuses).toEqual([200, 200, 200]);
});
