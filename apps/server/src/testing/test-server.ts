import { createServer } from '../server.ts';
import { openStore } from '../store/open-store.ts';
import { tempDir } from './processes.ts';

export async function putRecords(dataDir, records, env = {}) {
  const store = await openStore(dataDir, env);
  await store.write(async (writer) => {
    for (const record of records) await writer.put(record);
  });
  await store.close();
}

/** The real server, in this process, on these records. */
export async function testServer(records, options = {}) {
  const dataDir = tempDir();
  await putRecords(dataDir, records, options.env);
  const app = await createServer({
    dataDir,
    webDir: dataDir,
    mode: 'standard',
    env: { RATE_LIMIT: 'off' },
    now: Date.now,
    ...options,
  });
  const get = async (url, query) => (await app.inject({ url, query })).json();
  return { app, dataDir, get, ids: async (query) => (await get('/search', query)).items.map(({ id }) => id) };
}
