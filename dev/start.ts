import {createServer} from 'vite';
import {runCommand} from '../server/command';
import {createModelClient} from '../server/model/modelClient';
import {createBackendPlugin, startBackend} from './backend/backend';
import {prepareDatabase, resolveDatabaseUrl} from './backend/postgres';

async function startDevelopment(): Promise<void> {
  const port = Number(process.env.PORT ?? 5173);
  const databaseUrl = await resolveDatabaseUrl();
  await prepareDatabase(databaseUrl).catch((error: Error) =>
    console.warn(`${error.message} Until then the app runs without accounts.`),
  );
  const modelUrl = process.env.MODEL_URL;
  const backend = await startBackend(databaseUrl, {
    model: modelUrl ? createModelClient(modelUrl) : undefined,
  });
  const preview = await createServer({
    server: {port},
    plugins: [createBackendPlugin(backend)],
    logLevel: 'warn',
  });
  await preview.listen();
  console.log(`Daykeel is at http://127.0.0.1:${port}`);
}

runCommand(startDevelopment);
