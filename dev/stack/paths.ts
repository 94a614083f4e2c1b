import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const devDirectory = path.join(rootDirectory, 'dev');
export const serverDirectory = path.join(rootDirectory, 'server');

/** Holds every file that the tools generate. Git ignores it. */
export const localDirectory = path.join(rootDirectory, '.local');
