import {build, preview} from 'vite';

/** Serves a built preview, which loads far sooner than a live one. `PREVIEW_URL` names one to use instead. */
export default async function serve() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  await build({logLevel: 'error'});
  const server = await preview({preview: {port: 0, strictPort: false}});
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
