import { LIMITS } from '@sorrel/contracts';
import { json, raw, Router, static as serveStatic, type RequestHandler } from 'express';
import helmet from 'helmet';
import { join } from 'node:path';

import type { Config } from '../config/config';

export function createSecurityHeaders(config: Config): RequestHandler {
  const isHttps = config.PUBLIC_URL.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}

/** Middleware for the routes under /v1. The first parser that matches a request reads its body. */
export function createApiMiddleware(): Router {
  return Router()
    .use((_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(
      ['/me/photos', '/patients/:id/photos'],
      raw({ type: () => true, limit: LIMITS.photoBytes }),
    )
    .use(['/patients/:id/plan/draft', '/templates'], json({ limit: LIMITS.planBodyBytes }))
    .use(json({ limit: LIMITS.jsonBodyBytes }));
}

const PORTAL_PAGE_PATTERN = /^\/(?!(v1|assets|\.well-known)(\/|$))/;

export function createPortalMiddleware(portalDirectory: string): Router {
  return Router()
    .use('/assets', serveStatic(join(portalDirectory, 'assets'), { immutable: true, maxAge: '1y' }))
    .get(PORTAL_PAGE_PATTERN, serveStatic(portalDirectory), (_request, response) => {
      response.sendFile('index.html', { root: portalDirectory });
    });
}
