import {parseServerAddress, type ServerLogin} from '../../../shared/api';
import {strings} from '../../../shared/locale';

export interface SignInValues {
  address: string;
  authKind: ServerLogin['authKind'];
  username: string;
  password: string;
  twoFactorCode: string;
  token: string;
}

export type SignInField = Exclude<keyof SignInValues, 'authKind'>;

/** `form` holds an error that no single field causes. */
export type SignInErrors = Partial<Record<SignInField | 'form', string>>;

export interface SignInRequest {
  baseUrl: string;
  isEncrypted: boolean;
  login: ServerLogin;
}

export const EMPTY_SIGN_IN_VALUES: SignInValues = {
  address: '',
  authKind: 'password',
  username: '',
  password: '',
  twoFactorCode: '',
  token: '',
};

export function validateSignInValues(
  values: SignInValues,
): {request: SignInRequest; errors?: undefined} | {errors: SignInErrors} {
  const messages = strings.server.errors;
  const address = parseServerAddress(values.address);
  const login = buildLogin(values);

  const errors: SignInErrors = {};
  if (!values.address.trim()) errors.address = messages.addressRequired;
  else if (address.status === 'malformed') errors.address = messages.addressMalformed;
  else if (address.status === 'insecure') errors.address = messages.addressInsecure;

  if (login.authKind === 'token') {
    if (!login.token) errors.token = messages.tokenRequired;
  } else {
    if (!login.username) errors.username = messages.usernameRequired;
    if (!login.password) errors.password = messages.passwordRequired;
  }

  if (address.status !== 'valid' || Object.keys(errors).length > 0) return {errors};
  return {request: {baseUrl: address.baseUrl, isEncrypted: address.isEncrypted, login}};
}

function buildLogin(values: SignInValues): ServerLogin {
  if (values.authKind === 'token') {
    return {authKind: 'token', token: values.token.replace(/^\s*Bearer\s|\s/gi, '')};
  }
  return {
    authKind: 'password',
    username: values.username.trim(),
    // Spaces can be part of a password.
    password: values.password,
    twoFactorCode: values.twoFactorCode.replace(/\s/g, ''),
  };
}
