import type {Clock} from '../../platform';
import type {HttpTransport} from '../httpTransport';
import {SignInError, type SignInFailureReason} from '../signInError';
import type {RemoteProject} from '../taskServerClient';
import {isTaskServerError, TaskServerError} from '../taskServerError';
import {
  addBearerToken,
  createApiRequestSender,
  parseBody,
  type ApiRequestSender,
} from './apiRequest';
import type {DiscoveredServer} from './discoverServer';
import {listProjects} from './listProjects';
import {userSchema} from './schemas';
import {parseCredentials, type ServerCredentials} from './session';
import {verifyApiToken} from './tokenPermissions';

const FAILURE_REASONS_BY_SERVER_CODE: Record<number, SignInFailureReason> = {
  1004: 'wrongCredentials',
  1011: 'wrongCredentials',
  1012: 'accountDisabled',
  1017: 'wrongTwoFactorCode',
  1020: 'accountDisabled',
  1021: 'singleSignOnOnly',
  1025: 'wrongTwoFactorCode',
  1026: 'accountLocked',
  1039: 'wrongTwoFactorCode',
  1040: 'accountLocked',
};

interface PasswordLogin {
  authKind: 'password';
  username: string;
  password: string;
  twoFactorCode?: string;
}

export type ServerLogin = PasswordLogin | {authKind: 'token'; token: string};

export interface ServerAccount {
  baseUrl: string;
  serverVersion: string;
  authKind: ServerLogin['authKind'];
  /** Null when an API token may not read its user. */
  username: string | null;
  credentials: ServerCredentials;
  /** The projects that accept new tasks. The account's default project is first. */
  writableProjects: RemoteProject[];
}

interface SignInDependencies {
  transport: HttpTransport;
  clock: Pick<Clock, 'getTimestamp'>;
}

/** Rejects with a SignInError, or with a TaskServerError when a request fails. */
export async function signInToServer(
  {transport, clock}: SignInDependencies,
  server: DiscoveredServer,
  login: ServerLogin,
): Promise<ServerAccount> {
  const sendPublicRequest = createApiRequestSender(transport, server.baseUrl);

  let credentials: ServerCredentials;
  if (login.authKind === 'token') {
    await verifyApiToken(sendPublicRequest, server.version, login.token);
    credentials = {accessToken: login.token, refreshToken: null, renewAt: null};
  } else {
    if (!server.acceptsPassword) throw new SignInError('singleSignOnOnly');
    const response = await requestLogin(sendPublicRequest, login);
    credentials = parseCredentials(response, clock.getTimestamp());
  }

  const sendRequest: ApiRequestSender = request =>
    sendPublicRequest(addBearerToken(request, credentials.accessToken));
  const user = await findCurrentUser(sendRequest);
  const username = user?.username ?? null;
  const {data: projects} = await listProjects(sendRequest, username);
  const isDefault = ({id}: RemoteProject) => id === user?.settings?.default_project_id;

  return {
    baseUrl: server.baseUrl,
    serverVersion: server.version,
    authKind: login.authKind,
    username,
    credentials,
    writableProjects: projects
      .filter(project => !project.isArchived && !project.isReadOnly)
      .sort((left, right) => Number(isDefault(right)) - Number(isDefault(left))),
  };
}

async function requestLogin(sendRequest: ApiRequestSender, login: PasswordLogin) {
  const {username, password, twoFactorCode} = login;
  const body = {username, password, totp_passcode: twoFactorCode, long_token: true};
  try {
    return await sendRequest({method: 'POST', path: '/login', body});
  } catch (error) {
    if (!(error instanceof TaskServerError)) throw error;
    const reason = FAILURE_REASONS_BY_SERVER_CODE[error.details.serverCode ?? 0];
    if (!reason) throw error;
    // The server has one error code for a missing and for a wrong two-factor code.
    const isCodeMissing = reason === 'wrongTwoFactorCode' && !twoFactorCode;
    throw new SignInError(isCodeMissing ? 'twoFactorCodeRequired' : reason);
  }
}

/** Returns null for an API token without the optional permission to read its user. */
async function findCurrentUser(sendRequest: ApiRequestSender) {
  try {
    return parseBody(await sendRequest({method: 'GET', path: '/user'}), userSchema);
  } catch (error) {
    if (isTaskServerError(error, 'unauthorized')) return null;
    throw error;
  }
}
