import type {HttpTransport} from '../httpTransport';
import {createApiRequestSender} from './apiRequest';
import {createSessionSender, type SessionOptions} from './session';

interface EndSessionOptions extends Omit<SessionOptions, 'saveCredentials'> {
  transport: HttpTransport;
  baseUrl: string;
}

/** Deletes the session on the server. API tokens and logins to servers before 2.0 have none. */
export async function endSession({transport, baseUrl, clock, credentials}: EndSessionOptions) {
  if (!credentials?.refreshToken) return;
  const sendRequest = createSessionSender(createApiRequestSender(transport, baseUrl), {
    clock,
    credentials,
    saveCredentials: () => Promise.resolve(),
  });
  await sendRequest({method: 'POST', path: '/user/logout'});
}
