import {createServer} from 'vite';

async function start(): Promise<void> {
  const port = Number(process.env.PORT ?? 5173);
  const preview = await createServer({server: {port}, logLevel: 'warn'});
  await preview.listen();
  console.log(`Daykeel is at http://127.0.0.1:${port}`);
}

void start();
