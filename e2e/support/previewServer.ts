import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { OUTPUT_DIRECTORY, PROJECT_ROOT } from './paths';

/** Exports the browser preview and serves it on a free port. */
export async function startPreviewServer() {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, 'preview');
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    {
      cwd: path.join(PROJECT_ROOT, 'dev/preview'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const server = createServer(sirv(exportDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => void server.close(),
  };
}
