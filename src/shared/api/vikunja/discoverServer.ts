import type {HttpTransport} from '../httpTransport';
import {parseServerAddress} from '../serverAddress';
import {SignInError} from '../signInError';
import {isTaskServerError} from '../taskServerError';
import {API_PATH, assertSuccess, parseBody} from './apiRequest';
import {serverInfoSchema} from './schemas';
import {isVersionBefore} from './serverVersion';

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
  const {info, url} = await requestServerInfo(transport, baseUrl);
  if (isVersionBefore(info.version, 0, 24)) throw new SignInError('unsupportedVersion');

  const address = parseServerAddress(url);
  if (address.status !== 'valid' || (!address.isEncrypted && baseUrl.startsWith('https:'))) {
    throw new SignInError('insecureRedirect');
  }
  return {
    baseUrl: address.baseUrl,
    version: info.version,
    acceptsPassword: info.auth.local.enabled || info.auth.ldap?.enabled === true,
  };
}

async function requestServerInfo(transport: HttpTransport, baseUrl: string) {
  const response = await transport({method: 'GET', url: `${baseUrl}${API_PATH}/info`});
  try {
    assertSuccess(response);
    return {info: parseBody(response, serverInfoSchema), url: response.url};
  } catch (error) {
    if (isTaskServerError(error, 'serverError', 'rateLimited')) throw error;
    throw new SignInError('notTaskServer');
  }
}
