import type { IncomingMessage } from 'node:http';

import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Response } from 'express';

import { ApiException } from '../../common/api-exception';
import type { Config } from '../../config/config';
import { SESSION_LIFETIME_MS } from './sessions.service';

const COOKIE_NAME = 'sorrel_session';

function getCookieOptions(config: Config): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: config.PUBLIC_URL.startsWith('https:') };
}

export function setSessionCookie(response: Response, config: Config, token: string): void {
  response.cookie(COOKIE_NAME, token, {
    ...getCookieOptions(config),
    maxAge: SESSION_LIFETIME_MS.staff,
  });
}

export function clearSessionCookie(response: Response, config: Config): void {
  response.clearCookie(COOKIE_NAME, getCookieOptions(config));
}

export function readSessionCookie(request: IncomingMessage): string | undefined {
  return parseCookies(request.headers.cookie ?? '')[COOKIE_NAME];
}

/** SameSite alone would accept a request from another subdomain of the clinic's site. */
export function assertPortalOrigin(request: IncomingMessage, config: Config): void {
  if (request.headers.origin !== config.PUBLIC_URL) {
    throw new ApiException('forbidden', `The Origin header must be ${config.PUBLIC_URL}`);
  }
}
