import {ApiError, createUnauthorizedError} from './apiError';
import type {ServerEnvironment} from './serverEnvironment';

const SESSION_LIFETIME_MS = 30 * 24 * 3_600_000;

export interface User {
  id: number;
  username: string;
  password: string;
  twoFactorCode?: string;
  defaultProjectId: number;
}

/** Actions by route group, such as `{tasks: ['read_all']}`. */
export type TokenPermissions = Record<string, string[]>;

interface Grant {
  user: User;
  expiresAt: number;
  /** Present for an API token. A login token may use every route. */
  permissions?: TokenPermissions;
  /** Present for an access token that was issued with a refresh token. */
  refreshToken?: string;
}

export interface IssuedTokens {
  accessToken: string;
  refreshToken: string | null;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

export function createAccountStore(environment: ServerEnvironment) {
  const users: User[] = [];
  const accessGrants = new Map<string, Grant>();
  const refreshGrants = new Map<string, Grant>();
  let tokenCount = 0;

  function addGrant(
    grants: Map<string, Grant>,
    user: User,
    lifetimeMs: number,
    refreshToken?: string,
  ): string {
    const token = `session${++tokenCount}`;
    grants.set(token, {user, expiresAt: environment.getTimestamp() + lifetimeMs, refreshToken});
    return token;
  }

  function getValidGrant(grants: Map<string, Grant>, token: string): Grant {
    const grant = grants.get(token);
    if (!grant || grant.expiresAt <= environment.getTimestamp()) throw createUnauthorizedError();
    return grant;
  }

  function issueTokens(user: User): IssuedTokens {
    if (environment.isBefore('2.0')) {
      return {accessToken: addGrant(accessGrants, user, SESSION_LIFETIME_MS), refreshToken: null};
    }
    const refreshToken = addGrant(refreshGrants, user, SESSION_LIFETIME_MS);
    return {
      accessToken: addGrant(accessGrants, user, environment.accessTokenLifetimeMs, refreshToken),
      refreshToken,
    };
  }

  const findUser = (username: string) => users.find(user => user.username === username);

  return {
    issueTokens,

    addUser(login: Omit<User, 'id' | 'defaultProjectId'>): User {
      const user = {...login, id: users.length + 1, defaultProjectId: 0};
      users.push(user);
      return user;
    },

    getUser(username: string): User {
      const user = findUser(username);
      if (!user) throw new ApiError(404, 1005, 'The user does not exist.');
      return user;
    },

    logIn(username: string, password: string, twoFactorCode: string | undefined): IssuedTokens {
      if (!username || !password) throw new ApiError(400, 1004, 'Missing username or password.');
      const user = findUser(username);
      if (user?.password !== password) {
        const status = environment.isBefore('1.0') ? 412 : 403;
        throw new ApiError(status, 1011, 'Wrong username or password.');
      }
      if (user.twoFactorCode && user.twoFactorCode !== twoFactorCode) {
        throw new ApiError(412, 1017, 'Invalid totp passcode.');
      }
      return issueTokens(user);
    },

    /** Rotates the refresh token: the old value is invalid at once. */
    refreshSession(refreshToken: string): IssuedTokens {
      const {user} = getValidGrant(refreshGrants, refreshToken);
      refreshGrants.delete(refreshToken);
      return issueTokens(user);
    },

    /** The access token stays valid until it expires. */
    endSession(accessToken: string): void {
      refreshGrants.delete(getValidGrant(accessGrants, accessToken).refreshToken ?? '');
    },

    countSessions: () => refreshGrants.size,

    addApiToken(user: User, permissions: TokenPermissions, token = `tk_${++tokenCount}`): string {
      accessGrants.set(token, {user, expiresAt: Infinity, permissions});
      return token;
    },

    /** `permission` is `group.action`, or null for a route that no API token may use. */
    authenticate(token: string, permission: string | null): User {
      const {user, permissions} = getValidGrant(accessGrants, token);
      const [group = '', action = ''] = permission?.split('.') ?? [];
      if (permissions && !permissions[group]?.includes(action)) throw createUnauthorizedError();
      return user;
    },

    /** Ends every password login. API tokens stay valid. */
    revokeSessions(): void {
      refreshGrants.clear();
      accessGrants.forEach((grant, token) => grant.permissions ?? accessGrants.delete(token));
    },
  };
}
