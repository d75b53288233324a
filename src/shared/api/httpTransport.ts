import axios, {type AxiosResponse} from 'axios';
import type {Clock, NetworkMonitor} from '../platform';
import {TaskServerError} from './taskServerError';

const REQUEST_TIMEOUT_MS = 15_000;
const CERTIFICATE_ERROR_PATTERN = /certificate|CertPath|Trust anchor|Hostname .* not verified/i;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Without a query string. */
  url: string;
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. Repeated headers are joined by commas. */
  headers: Record<string, string>;
  body: string;
  /** The URL that answered, as the platform normalized it and without a query string. */
  url: string;
  /** The `Date` header, or the device's time when the response has none. */
  serverTimestamp: number;
}

/**
 * Resolves for every HTTP status, and follows no redirect. Rejects with a TaskServerError when no
 * response arrives.
 */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>;

export function createAxiosTransport({
  clock,
  networkMonitor,
}: {
  clock: Clock;
  networkMonitor: NetworkMonitor;
}): HttpTransport {
  return async request => {
    if (!(await networkMonitor.isConnected())) throw new TaskServerError('offline');

    // On iOS, axios's own `timeout` limits only the idle time between packets.
    const abortController = new AbortController();
    const cancelDeadline = clock.startTimer(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.request<string>({
        method: request.method,
        url: request.url,
        params: request.query,
        data: request.body,
        headers: {'Cache-Control': 'no-cache, no-store', ...request.headers},
        responseType: 'text',
        signal: abortController.signal,
        validateStatus: null,
        // XMLHttpRequest ignores this. HttpClientPolicy.kt and AppRequestHandler.m enforce it.
        maxRedirects: 0,
        // Turns the platform's cookie jar off. The refresh token belongs in the keystore.
        withCredentials: false,
      });
      return toHttpResponse(response, request.url, clock);
    } catch (error) {
      if (abortController.signal.aborted) throw new TaskServerError('timeout');
      if (!axios.isAxiosError(error)) throw error;
      // React Native reports the platform's error text as the failed request's `responseText`.
      const {responseText} = (error.request ?? {}) as {responseText?: string};
      const isCertificateError = CERTIFICATE_ERROR_PATTERN.test(responseText ?? '');
      throw new TaskServerError(isCertificateError ? 'untrustedCertificate' : 'unreachable');
    } finally {
      cancelDeadline();
    }
  };
}

function toHttpResponse(
  response: AxiosResponse<string>,
  requestUrl: string,
  clock: Clock,
): HttpResponse {
  const headers = Object.fromEntries(
    Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  const {responseURL} = response.request as {responseURL?: string};
  return {
    status: response.status,
    headers,
    body: response.data,
    url: (responseURL || requestUrl).replace(/\?.*/, ''),
    serverTimestamp: Date.parse(headers.date ?? '') || clock.getTimestamp(),
  };
}
