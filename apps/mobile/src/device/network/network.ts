import type { AxiosAdapter } from 'axios';

export interface Network {
  /** Performs the API client's HTTP requests. */
  sendRequest: AxiosAdapter;
  /** Reports the current status and each update. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
