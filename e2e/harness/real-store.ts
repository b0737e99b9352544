import { cleanUp, cli, tempDir } from '../../apps/server/src/testing/processes.ts';
import { NO_REAL_DATA, shared } from '../../packages/connectors/src/testing/real-data.ts';

/** Imports the real records once, for every test that only reads them. */
export default async function setup(project) {
  if (NO_REAL_DATA) return undefined;
  const data = tempDir();
  const { code, stderr } = await cli('import', shared('data/import'), '--data', data);
  if (code !== 0) throw new Error(stderr);
  project.provide('realStore', data);
  return cleanUp;
}
