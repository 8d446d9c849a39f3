import path from 'node:path';

/** The `server/` directory. This file and the bundle in `dist/` are both one level below it. */
export const SERVER_DIRECTORY = path.resolve(__dirname, '..');
