import path from 'node:path';
import {build, preview} from 'vite';

/** Builds the browser preview and serves it for the whole run. */
export default async function servePreview() {
  const options = {
    configFile: path.join(import.meta.dirname, '../../dev/vite.config.mjs'),
    logLevel: 'error',
  };
  await build(options);
  const server = await preview({...options, preview: {port: 0}});
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
