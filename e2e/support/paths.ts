import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Holds the preview's export, the server's log, failure reports and screenshots. */
export const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_ROOT,
  process.env.E2E_OUTPUT_DIRECTORY ?? 'build',
);
