import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type Method,
} from 'axios';
import type * as z from 'zod';

import { ApiError, convertAxiosError } from './api-error';

const DEFAULT_TIMEOUT_MS = 15_000;
// A 10 MB photo needs more than the default timeout on a mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

type RequestConfig = Omit<AxiosRequestConfig, 'headers'> & { headers?: Record<string, string> };

export interface HttpClientOptions {
  /** The server's origin, without `/v1`. An empty string means the page's origin. */
  baseUrl: string;
  /** Returns the patient's bearer token. The portal authenticates with its cookie. */
  getToken?: () => string | null;
  onSessionError?: (error: ApiError) => void;
  headers?: Record<string, string>;
  /** Performs the requests. The default is the platform's adapter. */
  adapter?: AxiosAdapter;
}

/** Every method rejects with an `ApiError`. */
export interface HttpClient {
  get<Result>(url: string, schema: z.ZodType<Result>, query?: object): Promise<Result>;
  send<Result>(
    method: Method,
    url: string,
    schema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result>;
  /** Sends a request whose response has no body. */
  execute(method: Method, url: string, body?: object): Promise<void>;
  upload<Result>(
    url: string,
    schema: z.ZodType<Result>,
    bytes: Blob | ArrayBuffer,
  ): Promise<Result>;
}

function parseResponse<Result>(url: string, schema: z.ZodType<Result>, body: unknown): Result {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError('invalid_response', `The response of ${url} does not match its schema`);
  }
  return result.data;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: `${options.baseUrl}/v1`,
    adapter: options.adapter,
    headers: options.headers,
    timeout: DEFAULT_TIMEOUT_MS,
  });

  async function sendRequest(config: RequestConfig): Promise<unknown> {
    const token = options.getToken?.();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return (await instance.request<unknown>({ ...config, headers })).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      // A late response to an earlier session's request must not end the current session.
      if (apiError.isSessionError && token === options.getToken?.()) {
        options.onSessionError?.(apiError);
      }
      throw apiError;
    }
  }

  return {
    get: async (url, schema, params) =>
      parseResponse(url, schema, await sendRequest({ url, params })),
    send: async (method, url, schema, data) =>
      parseResponse(url, schema, await sendRequest({ method, url, data })),
    execute: async (method, url, data) => {
      await sendRequest({ method, url, data });
    },
    upload: async (url, schema, data) => {
      const headers = { 'Content-Type': 'application/octet-stream' };
      const config = { method: 'POST', url, data, headers, timeout: UPLOAD_TIMEOUT_MS };
      return parseResponse(url, schema, await sendRequest(config));
    },
  };
}
