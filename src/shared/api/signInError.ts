export type SignInFailureReason =
  | 'notTaskServer'
  | 'unsupportedVersion'
  /** The address redirects from https to http, or to http outside the local network. */
  | 'insecureRedirect'
  | 'wrongCredentials'
  | 'twoFactorCodeRequired'
  | 'wrongTwoFactorCode'
  | 'accountLocked'
  | 'accountDisabled'
  | 'singleSignOnOnly'
  | 'invalidToken'
  | 'missingPermissions';

/** An API token permission, named as the server names it. */
export interface TokenPermission {
  group: 'projects' | 'tasks';
  action: 'read_all' | 'read_one' | 'create' | 'update' | 'delete';
}

export class SignInError extends Error {
  override readonly name = 'SignInError';

  constructor(
    readonly reason: SignInFailureReason,
    readonly missingPermissions: readonly TokenPermission[] = [],
  ) {
    super(`Sign-in failed: reason=${reason}`);
  }
}
