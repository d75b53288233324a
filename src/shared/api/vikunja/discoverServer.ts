import type {HttpResponse, HttpTransport} from '../httpTransport';
import {parseServerAddress} from '../serverAddress';
import {SignInError} from '../signInError';
import {isTaskServerError} from '../taskServerError';
import {API_PATH, assertSuccess, isRedirect, parseBody} from './apiRequest';
import {serverInfoSchema} from './schemas';
import {isVersionBefore} from './serverVersion';

const INFO_PATH = `${API_PATH}/info`;
const MAX_REDIRECT_COUNT = 5;

export interface DiscoveredServer {
  /** Differs from the requested address when that one redirects. */
  baseUrl: string;
  version: string;
  acceptsPassword: boolean;
}

/** Checks, without credentials, that a supported task server answers at `baseUrl`. */
export async function discoverServer(
  transport: HttpTransport,
  baseUrl: string,
): Promise<DiscoveredServer> {
  const response = await requestServerInfo(transport, baseUrl);
  const info = parseServerInfo(response);
  if (isVersionBefore(info.version, 0, 24)) throw new SignInError('unsupportedVersion');
  return {
    baseUrl: parseSecureBaseUrl(response.url, baseUrl),
    version: info.version,
    acceptsPassword: info.auth.local.enabled || info.auth.ldap?.enabled === true,
  };
}

/** This is the only request whose redirects are followed. Each target is checked first. */
async function requestServerInfo(transport: HttpTransport, initialBaseUrl: string) {
  let baseUrl = initialBaseUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await transport({method: 'GET', url: baseUrl + INFO_PATH});
    if (!isRedirect(response)) return response;
    const targetUrl = resolveLocation(response.headers.location ?? '', baseUrl);
    // Any other target is a web page, such as a proxy's login.
    if (!targetUrl.endsWith(INFO_PATH)) break;
    baseUrl = parseSecureBaseUrl(targetUrl, baseUrl);
  }
  throw new SignInError('notTaskServer');
}

/** Returns `location` with the scheme and host that it leaves out, and without a query string. */
function resolveLocation(location: string, baseUrl: string): string {
  const [scheme, , host] = baseUrl.split('/');
  const target = location.replace(/[?#].*/, '');
  if (target.startsWith('//')) return `${scheme}${target}`;
  return target.startsWith('/') ? `${scheme}//${host}${target}` : target;
}

/** Refuses a `url` that drops the encryption of `previousBaseUrl`, or is http on the internet. */
function parseSecureBaseUrl(url: string, previousBaseUrl: string): string {
  const address = parseServerAddress(url);
  if (address.status === 'malformed') throw new SignInError('notTaskServer');
  const wasEncrypted = previousBaseUrl.startsWith('https:');
  if (address.status === 'insecure' || (wasEncrypted && !address.isEncrypted)) {
    throw new SignInError('insecureRedirect');
  }
  return address.baseUrl;
}

function parseServerInfo(response: HttpResponse) {
  try {
    assertSuccess(response);
    return parseBody(response, serverInfoSchema);
  } catch (error) {
    if (isTaskServerError(error, 'serverError', 'rateLimited')) throw error;
    throw new SignInError('notTaskServer');
  }
}
