import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { RequestMethod } from '@nestjs/common';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';

import { Access } from '../../../apps/api/src/modules/access/access.decorators';

function listControllerRoutes(controller) {
  const reflector = new Reflector();
  return new MetadataScanner()
    .getAllMethodNames(controller.prototype)
    .map((name) => controller.prototype[name])
    .filter((handler) => reflector.get('path', handler) !== undefined)
    .map((handler) => ({
      method: RequestMethod[reflector.get('method', handler)],
      path: posix.resolve(
        '/',
        reflector.get('path', controller),
        `./${reflector.get('path', handler)}`,
      ),
      rule: reflector.getAllAndOverride(Access, [handler, controller]),
    }));
}

/** Every route of the running app, so that a new route is tested without being listed. */
export function listRoutes(nestApp) {
  const modules = [...nestApp.get(ModulesContainer).values()];
  const controllers = modules.flatMap((module) => [...module.controllers.values()]);
  return controllers.flatMap((controller) => listControllerRoutes(controller.metatype));
}

/** Fills in the route's parameters and adds a valid date range. Other ids are random. */
export function createRouteUrl(route, parameters = {}) {
  const values = { type: 'steps', version: 1, ...parameters };
  const path = route.path.replace(/:(\w+)/g, (_match, name) => values[name] ?? randomUUID());
  return `${path}?fromDate=2027-01-01&toDate=2027-01-07`;
}
