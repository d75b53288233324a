import {useState} from 'react';
import type {ServerConfig, ServerConnection} from '../../../entities/server-config';
import type {ServerAccount} from '../../../shared/api';
import {strings} from '../../../shared/locale';
import {describeSignInFailure} from './describeSignInFailure';
import {
  EMPTY_SIGN_IN_VALUES,
  validateSignInValues,
  type SignInErrors,
  type SignInRequest,
  type SignInValues,
} from './signInForm';

interface SignInFormOptions {
  connection: ServerConnection;
  /** Prefills the form, for a user who signs in again. */
  config: ServerConfig | null;
  onSignedIn: (account: ServerAccount) => Promise<void>;
}

export type SignInForm = ReturnType<typeof useSignInForm>;

export function useSignInForm({connection, config, onSignedIn}: SignInFormOptions) {
  const [initialValues] = useState(() => getInitialValues(config));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<SignInErrors>({});
  const [failedSubmission, setFailedSubmission] = useState<SignInErrors | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isTwoFactorCodeRequired, setIsTwoFactorCodeRequired] = useState(false);
  const [acceptedHttpUrl, setAcceptedHttpUrl] = useState(config?.baseUrl);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<SignInRequest | null>(null);

  function showErrors(newErrors: SignInErrors): void {
    const isFirstCodeRequest = !!newErrors.twoFactorCode && !isTwoFactorCodeRequired;
    if (isFirstCodeRequest) setIsTwoFactorCodeRequired(true);
    // The first request only adds the field and focuses it.
    setErrors(isFirstCodeRequest ? {} : newErrors);
    setFailedSubmission({...newErrors});
  }

  async function sendRequest({baseUrl, login}: SignInRequest): Promise<void> {
    setErrors({});
    setFailedSubmission(null);
    setIsSubmitting(true);
    try {
      const account = await connection.signIn(baseUrl, login);
      if (account.writableProjects.length > 0) await onSignedIn(account);
      else showErrors({form: strings.server.errors.noWritableProject});
    } catch (error) {
      showErrors(describeSignInFailure(error, values.address));
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    values,
    errors,
    /** The errors of the latest failed submission. Unlike `errors`, typing does not change it. */
    failedSubmission,
    isSubmitting,
    isTwoFactorCodeRequired,
    isDirty: (['address', 'username', 'password', 'token'] as const).some(
      field => values[field] !== initialValues[field],
    ),
    /** The http address that waits for the user to accept the warning. */
    unconfirmedHttpUrl: unconfirmedRequest?.baseUrl ?? null,

    setValue<Name extends keyof SignInValues>(name: Name, value: SignInValues[Name]) {
      setValues(currentValues => ({...currentValues, [name]: value}));
      setErrors(currentErrors => ({...currentErrors, [name]: undefined, form: undefined}));
    },

    submit() {
      if (isSubmitting) return;
      const result = validateSignInValues(values);
      if (result.errors) return showErrors(result.errors);
      const {request} = result;
      if (request.isEncrypted || request.baseUrl === acceptedHttpUrl) void sendRequest(request);
      else setUnconfirmedRequest(request);
    },

    answerHttpWarning(isAccepted: boolean) {
      setUnconfirmedRequest(null);
      if (!isAccepted || !unconfirmedRequest) return;
      setAcceptedHttpUrl(unconfirmedRequest.baseUrl);
      void sendRequest(unconfirmedRequest);
    },
  };
}

function getInitialValues(config: ServerConfig | null): SignInValues {
  if (!config) return EMPTY_SIGN_IN_VALUES;
  const {baseUrl, authKind, username} = config;
  return {...EMPTY_SIGN_IN_VALUES, address: baseUrl, authKind, username: username ?? ''};
}
