import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const BUILD_FOLDER = fileURLToPath(new URL('../client/dist', import.meta.url));

/** Serves the web build to this computer only. Port 0 takes any free one. */
export default async function serveBuild(port) {
  // "dev" looks for each file afresh, so a rebuild needs no restart.
  const server = createServer(sirv(BUILD_FOLDER, { dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://localhost:${server.address().port}`, server };
}
