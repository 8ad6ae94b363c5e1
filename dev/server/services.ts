import { LOOPBACK_ADDRESS, OPENAPI_PATH, type DevSettings } from './dev-settings';
import { SetupError } from './setup-error';
import { API_BUNDLE_PATH } from './watch-api-build';

/** A command for concurrently, with the ports that it binds and the URLs to print by label. */
export interface Service {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  ports: number[];
  urls: Record<string, string>;
}

// No one can sign in without these two.
const REQUIRED_SERVICE_NAMES = ['api', 'inbox'];

function createMobileService({ publicHost, bindAddress, ports, urls }: DevSettings): Service {
  const hostType = bindAddress === LOOPBACK_ADDRESS ? 'localhost' : 'lan';
  return {
    name: 'mobile',
    command: `expo start --port ${ports.mobile} --host ${hostType}`,
    cwd: 'dev/mobile',
    env: {
      EXPO_PUBLIC_API_URL: urls.api,
      EXPO_PUBLIC_PORTAL_URL: urls.portal,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads the standalone debugger and advertises Metro over Bonjour.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    ports: [ports.mobile],
    urls: {
      'Phone preview': urls.preview,
      'Metro, for a phone': `exp://${publicHost}:${ports.mobile}`,
    },
  };
}

function createServices(settings: DevSettings): Service[] {
  const { ports, urls } = settings;
  return [
    {
      name: 'portal',
      command: 'tsx dev/server/start-portal.ts',
      ports: [ports.portal],
      urls: { 'Staff portal': urls.portal },
    },
    createMobileService(settings),
    {
      name: 'inbox',
      command: `maildev --silent --ip ${LOOPBACK_ADDRESS} --smtp ${ports.smtp} --web-ip ${LOOPBACK_ADDRESS} --web ${ports.inbox}`,
      ports: [ports.inbox, ports.smtp],
      urls: { 'Mail inbox': urls.inbox },
    },
    {
      name: 'api',
      command: `node --enable-source-maps --watch --watch-preserve-output ${API_BUNDLE_PATH}`,
      ports: [ports.api],
      urls: { API: `${urls.api}/v1`, OpenAPI: `${urls.api}${OPENAPI_PATH}` },
    },
  ];
}

/** Returns the required services and those in `names`. An empty list selects every service. */
export function selectServices(settings: DevSettings, names: string[]): Service[] {
  const services = createServices(settings);
  if (names.length === 0) return services;

  const knownNames = services.map((service) => service.name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown service "${unknownName}". Choose from: ${knownNames.join(', ')}`);
  }
  return services.filter(({ name }) => [...REQUIRED_SERVICE_NAMES, ...names].includes(name));
}
