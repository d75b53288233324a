import {
  parseServerAddress,
  SignInError,
  TaskServerError,
  type SignInFailureReason,
  type TokenPermission,
} from '../../../shared/api';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import type {SignInErrors} from './signInForm';

const messages = strings.server.errors;

const ERRORS_BY_REASON: Record<Exclude<SignInFailureReason, 'missingPermissions'>, SignInErrors> = {
  notTaskServer: {address: messages.notTaskServer},
  unsupportedVersion: {address: messages.unsupportedVersion},
  insecureRedirect: {address: messages.insecureRedirect},
  wrongCredentials: {password: messages.wrongCredentials},
  twoFactorCodeRequired: {twoFactorCode: messages.twoFactorCodeRequired},
  wrongTwoFactorCode: {twoFactorCode: messages.wrongTwoFactorCode},
  accountLocked: {form: messages.accountLocked},
  accountDisabled: {form: messages.accountDisabled},
  singleSignOnOnly: {password: messages.singleSignOnOnly},
  invalidToken: {token: messages.invalidToken},
};

/** `address` is the text as the user entered it. */
export function describeSignInFailure(error: unknown, address: string): SignInErrors {
  if (error instanceof SignInError) {
    return error.reason === 'missingPermissions'
      ? {token: messages.missingPermissions(formatPermissions(error.missingPermissions))}
      : ERRORS_BY_REASON[error.reason];
  }
  if (!(error instanceof TaskServerError)) {
    logError('signIn', error);
    return {form: messages.unexpected};
  }
  switch (error.kind) {
    case 'offline':
      return {form: messages.offline};
    case 'unreachable':
    case 'timeout':
      return {
        address: canRetryWithHttp(address) ? messages.unreachableLocal : messages.unreachable,
      };
    case 'untrustedCertificate':
      return {address: messages.untrustedCertificate};
    case 'rateLimited':
      return {form: messages.tooManyAttempts};
    case 'serverError':
      return {form: messages.serverError};
    default:
      return {form: messages.unexpected};
  }
}

/** True for a local address without a scheme, which was tried as https. */
function canRetryWithHttp(address: string): boolean {
  return (
    !address.includes('://') && parseServerAddress(`http://${address.trim()}`).status === 'valid'
  );
}

function formatPermissions(permissions: readonly TokenPermission[]): string[] {
  const groups = [...new Set(permissions.map(permission => permission.group))];
  return groups.map(group =>
    strings.server.formatPermission(
      group,
      permissions.filter(permission => permission.group === group).map(({action}) => action),
    ),
  );
}
