import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Network } from '../../../apps/mobile/src/device/network/network';

/** With `lost_response` the server handles the request. With the others it never receives it. */
type NetworkFault = 'timeout' | 'lost_response' | 'server_error';

export interface FakeNetwork extends Network {
  /** Every attempted request, such as `GET /me/changes`. */
  requests: string[];
  /** Notifies subscribers. While offline, every request fails. */
  setOnline: (isOnline: boolean) => void;
  /** Fails the requests that start with `requestPrefix`, while the status stays online. */
  setFault: (fault: NetworkFault | null, requestPrefix?: string) => void;
}

function createServerError(config: InternalAxiosRequestConfig): AxiosError {
  const data = { reason: 'unavailable', message: 'Simulated outage', requestId: 'fake-network' };
  const response = { status: 503, statusText: 'Service Unavailable', headers: {}, config, data };
  return new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** Sends real requests, unless it is offline or has a fault. */
export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const requests: string[] = [];
  let isNetworkOnline = true;
  let currentFault: NetworkFault | null = null;
  let faultRequestPrefix = '';

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = [config.method?.toUpperCase(), config.url].join(' ');
    const fault = request.startsWith(faultRequestPrefix) ? currentFault : null;
    requests.push(request);

    if (!isNetworkOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'timeout') throw new AxiosError('Simulated timeout', AxiosError.ECONNABORTED);
    if (fault === 'server_error') throw createServerError(config);

    const response = getAdapter(['http', 'xhr'])(config);
    if (fault !== 'lost_response') return response;
    await Promise.allSettled([response]);
    throw new AxiosError('Simulated lost response', AxiosError.ECONNABORTED);
  }

  return {
    requests,
    sendRequest,
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isNetworkOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (isOnline) => {
      isNetworkOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
    setFault: (fault, requestPrefix = '') => {
      currentFault = fault;
      faultRequestPrefix = requestPrefix;
    },
  };
}
