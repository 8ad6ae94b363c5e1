import * as z from 'zod';

import { loadEnvironment } from './environment';
import { SetupError } from './setup-error';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const OPENAPI_PATH = '/openapi';

const environmentSchema = z.object({
  DEV_PORT: z.coerce.number().int().min(1_024).max(65_531).default(3_000),
  DEV_HOST: z.string().trim().check(z.hostname()).default('localhost'),
});

export interface DevSettings {
  /** The name or address at which a phone reaches the API and Metro. */
  publicHost: string;
  /** The address that the API and Metro bind. Every other service binds loopback. */
  bindAddress: string;
  ports: Record<'api' | 'portal' | 'mobile' | 'inbox' | 'smtp', number>;
  urls: Record<'api' | 'portal' | 'preview' | 'inbox', string>;
}

export function getDevSettings(): DevSettings {
  const result = environmentSchema.safeParse(loadEnvironment());
  if (!result.success) throw new SetupError(z.prettifyError(result.error));

  const { DEV_PORT: basePort, DEV_HOST: publicHost } = result.data;
  const isLoopback = publicHost === 'localhost' || publicHost === LOOPBACK_ADDRESS;
  const ports = {
    api: basePort,
    portal: basePort + 1,
    mobile: basePort + 2,
    inbox: basePort + 3,
    smtp: basePort + 4,
  };
  return {
    publicHost,
    bindAddress: isLoopback ? LOOPBACK_ADDRESS : '0.0.0.0',
    ports,
    urls: {
      api: `http://${publicHost}:${ports.api}`,
      portal: `http://localhost:${ports.portal}`,
      preview: `http://localhost:${ports.mobile}`,
      inbox: `http://localhost:${ports.inbox}`,
    },
  };
}
