import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, preview} from 'vite';
import {createBackendPlugin, startBackend} from '../../../dev/backend/backend';
import {createTemporaryDatabase} from '../../../dev/backend/postgres';

/**
 * Serves a built preview, which loads faster than a live one, with the real API
 * on a temporary database. `PREVIEW_URL` names a running preview to use instead.
 */
export default async function startServers() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const outDir = mkdtempSync(join(tmpdir(), 'daykeel-preview-'));
  await build({logLevel: 'error', build: {outDir}});
  const database = await createTemporaryDatabase();
  const backend = await startBackend(database.url);
  const server = await preview({
    build: {outDir},
    preview: {port: 0, strictPort: false},
    plugins: [createBackendPlugin(backend)],
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  process.env.PREVIEW_DATABASE_URL = database.url;
  return async () => {
    await server.close();
    await backend.close();
    await database.drop();
    rmSync(outDir, {recursive: true});
  };
}
