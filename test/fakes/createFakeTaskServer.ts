import {createServerModel, WEB_APP_RESPONSE} from '../../dev/server/model/createServerModel';
import type {ModelRequest, ModelResponse} from '../../dev/server/model/route';
import type {ServerModelOptions} from '../../dev/server/model/serverEnvironment';
import {TEST_API_TOKEN, TEST_LOGIN} from '../../dev/server/testLogins';
import type {ServerConnection} from '../../src/entities/server-config';
import {
  createVikunjaClient,
  discoverServer,
  signInToServer,
  TaskServerError,
  type HttpRequest,
  type HttpTransport,
  type ServerLogin,
} from '../../src/shared/api';
import {START_TIMESTAMP} from '../startTimestamp';

/** Responses that stand in for the server's. The server does not see the request. */
const FAULT_RESPONSES = {
  unauthorized: {status: 401, headers: {}, body: '{"code":11,"message":"Invalid token"}'},
  serverError: {status: 500, headers: {}, body: '{"message":"Internal Server Error"}'},
  rateLimited: {status: 429, headers: {'retry-after': '30'}, body: '{"message":"Too many"}'},
  rejected: {status: 400, headers: {}, body: '{"code":2002,"message":"Invalid data."}'},
  htmlPage: WEB_APP_RESPONSE,
  proxyNotFound: {status: 404, headers: {}, body: '<h1>404 Not Found</h1>'},
} satisfies Record<string, ModelResponse>;

/** Only with `dropResponse` (a timeout) and `truncatedBody` does the server apply the request. */
type ServerFault =
  | keyof typeof FAULT_RESPONSES
  | 'offline'
  | 'unreachable'
  | 'untrustedCertificate'
  | 'timeout'
  | 'dropResponse'
  | 'truncatedBody'
  | ModelResponse;

/** `path` is below the API root, such as `/tasks/1`. */
type RecordedRequest = ModelRequest;

type RequestInterceptor = (
  request: RecordedRequest,
) => ServerFault | undefined | Promise<ServerFault | undefined>;

export type FakeTaskServer = ReturnType<typeof createFakeTaskServer>;

/** Connects the app's own client to the stand-in's model, in memory and without timers. */
export function createFakeTaskServer({
  baseUrl = 'https://tasks.example.org',
  ...options
}: ServerModelOptions & {baseUrl?: string} = {}) {
  let timestamp = START_TIMESTAMP;
  const clock = options.clock ?? {getTimestamp: () => timestamp};
  const model = createServerModel({...options, clock});
  const requests: RecordedRequest[] = [];
  const queuedFaults: {fault: ServerFault; matches: (request: RecordedRequest) => boolean}[] = [];
  let interceptRequest: RequestInterceptor | null = null;

  async function takeFault(request: RecordedRequest) {
    const index = queuedFaults.findIndex(({matches}) => matches(request));
    return index >= 0 ? queuedFaults.splice(index, 1)[0].fault : interceptRequest?.(request);
  }

  function getResponse(request: ModelRequest, fault: ServerFault | undefined): ModelResponse {
    if (typeof fault === 'object') return fault;
    switch (fault) {
      case undefined:
        return model.handleRequest(request);
      case 'offline':
      case 'unreachable':
      case 'untrustedCertificate':
      case 'timeout':
        throw new TaskServerError(fault);
      case 'dropResponse':
        model.handleRequest(request);
        throw new TaskServerError('timeout');
      case 'truncatedBody': {
        const response = model.handleRequest(request);
        return {...response, body: response.body.slice(0, response.body.length / 2)};
      }
      default:
        return FAULT_RESPONSES[fault];
    }
  }

  const transport: HttpTransport = async httpRequest => {
    if (!httpRequest.url.startsWith(`${baseUrl}/`)) throw new TaskServerError('unreachable');
    const request = toModelRequest(httpRequest, baseUrl);
    const recordedRequest = {...request, path: request.path.replace('/api/v1', '')};
    requests.push(recordedRequest);
    const response = getResponse(request, await takeFault(recordedRequest));
    return {...response, url: httpRequest.url, serverTimestamp: model.environment.getTimestamp()};
  };

  async function signIn(login: ServerLogin = {authKind: 'password', ...TEST_LOGIN}) {
    return signInToServer({transport, clock}, await discoverServer(transport, baseUrl), login);
  }

  return {
    baseUrl,
    clock,
    transport,
    requests,
    signIn,
    web: model.web,
    defaultProjectId: model.defaultProjectId,

    /** Sets the server's time, unless `options.clock` was given. */
    setTimestamp(newTimestamp: number) {
      timestamp = newTimestamp;
    },

    setVersion(version: string) {
      model.environment.version = version;
    },

    /** Returns a client with an API token, which never expires. */
    createClient: () =>
      createVikunjaClient({
        transport,
        clock,
        baseUrl,
        username: TEST_LOGIN.username,
        serverVersion: model.environment.version,
        credentials: {accessToken: TEST_API_TOKEN, refreshToken: null, renewAt: null},
        saveCredentials: async () => {},
        saveServerVersion: async () => {},
      }),

    /** Signs in, by default with the test password, and stores the result in `connection`. */
    async connectDevice(connection: ServerConnection, login?: ServerLogin) {
      await connection.connect(await signIn(login), model.defaultProjectId);
    },

    failNextRequest(fault: ServerFault, matches = (_request: RecordedRequest) => true) {
      queuedFaults.push({fault, matches});
    },

    /** `interceptor` runs before the server sees each request, and can return a fault. */
    setRequestInterceptor(interceptor: RequestInterceptor | null) {
      interceptRequest = interceptor;
    },
  };
}

function toModelRequest(request: HttpRequest, baseUrl: string): ModelRequest {
  const queryEntries = Object.entries(request.query ?? {});
  return {
    method: request.method,
    path: request.url.slice(baseUrl.length),
    query: Object.fromEntries(queryEntries.map(([name, value]) => [name, String(value)])),
    headers: {authorization: request.headers?.Authorization, cookie: request.headers?.Cookie},
    body: JSON.parse(JSON.stringify(request.body ?? {})),
  };
}
