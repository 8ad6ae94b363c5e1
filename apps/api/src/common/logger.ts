export type { Logger } from 'pino';

export const LOGGER = Symbol('Logger');

interface ErrorDescription {
  type: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Omits the message, because database and SMTP errors quote parameters and addresses in it. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
