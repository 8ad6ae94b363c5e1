import { resolve } from 'node:path';

export const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, '../migrations');
export const PORTAL_DIRECTORY = resolve(import.meta.dirname, '../../portal/dist');
