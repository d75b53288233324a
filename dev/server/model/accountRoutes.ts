import type {IssuedTokens, TokenPermissions, User} from './accountStore';
import {ApiError} from './apiError';
import {createRouteNotFoundResult, type RouteResult, type Routes, type ServerState} from './route';

const REFRESH_COOKIE_PATTERN = /vikunja_refresh_token=([^;]+)/;

interface LoginBody {
  username: string;
  password: string;
  totp_passcode?: string;
}

/** Adds a user with an Inbox project. */
export function registerUser(
  {accounts, projects}: ServerState,
  login: Omit<User, 'id' | 'defaultProjectId'>,
): User {
  const user = accounts.addUser(login);
  user.defaultProjectId = projects.createProject(user, 'Inbox').id;
  return user;
}

function toTokenResult({accessToken, refreshToken}: IssuedTokens): RouteResult {
  const cookie = `vikunja_refresh_token=${refreshToken}; Path=/api/v1/user/token/refresh; HttpOnly`;
  return {json: {token: accessToken}, headers: refreshToken ? {'set-cookie': cookie} : {}};
}

export const accountRoutes: Routes = {
  'GET /info': ({environment}) => ({
    json: {
      version: environment.version,
      auth: {
        local: {enabled: environment.isPasswordLoginEnabled},
        openid_connect: {enabled: !environment.isPasswordLoginEnabled},
      },
    },
  }),

  'POST /register': context => {
    const {username, password} = context.request.body as LoginBody;
    return {json: {id: registerUser(context, {username, password}).id, username}};
  },

  'POST /login': ({environment, accounts, request}) => {
    if (!environment.isPasswordLoginEnabled) return createRouteNotFoundResult();
    const {username, password, totp_passcode} = request.body as LoginBody;
    return toTokenResult(accounts.logIn(username, password, totp_passcode));
  },

  'POST /user/token': ({environment, accounts, authenticate}) => {
    const user = authenticate();
    if (!environment.isBefore('2.0')) throw new ApiError(400, undefined, 'Use the refresh route.');
    return toTokenResult(accounts.issueTokens(user));
  },

  'POST /user/token/refresh': ({environment, accounts, request}) => {
    if (environment.isBefore('2.0')) return createRouteNotFoundResult();
    const refreshToken = REFRESH_COOKIE_PATTERN.exec(request.headers.cookie ?? '')?.[1] ?? '';
    return toTokenResult(accounts.refreshSession(refreshToken));
  },

  'POST /user/logout': ({environment, accounts, request}) => {
    if (environment.isBefore('2.0')) return createRouteNotFoundResult();
    accounts.endSession(request.headers.authorization?.replace('Bearer ', '') ?? '');
    return {json: {message: 'Logged out.'}};
  },

  'GET /user': ({authenticate}) => {
    const {id, username, defaultProjectId} = authenticate('other.user');
    return {json: {id, username, settings: {default_project_id: defaultProjectId}}};
  },

  'PUT /tokens': ({accounts, authenticate, request}) => {
    const {permissions} = request.body as {permissions: TokenPermissions};
    return {status: 201, json: {token: accounts.addApiToken(authenticate(), permissions)}};
  },
};
