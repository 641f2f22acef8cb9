import { join } from 'node:path';

export const root = join(import.meta.dirname, '..', '..');
export const appDir = join(root, 'apps', 'app');
export const cacheDir = join(root, '.cache');
export const serverEntry = join(root, 'apps', 'server', 'src', 'cli', 'main.ts');
