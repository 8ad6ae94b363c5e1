import { createPatientApi, type ApiError, type PatientApi } from '@sorrel/client';

import type { DeviceAdapters } from '../device/device-adapters';

interface ApiSession {
  token: string;
  onSessionError?: (error: ApiError) => void;
}

/** A client is bound to one token, so a late request never runs as the next patient. */
export function createApi({ apiUrl, network }: DeviceAdapters, session?: ApiSession): PatientApi {
  return createPatientApi({
    baseUrl: apiUrl,
    adapter: network.sendRequest,
    getToken: () => session?.token ?? null,
    onSessionError: session?.onSessionError,
  });
}
