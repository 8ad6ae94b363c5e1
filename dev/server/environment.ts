import { existsSync } from 'node:fs';

/** Reads `.env` in the working directory, if there is one. The environment takes precedence. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
