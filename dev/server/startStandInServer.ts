import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout as delay} from 'node:timers/promises';
import {createServerModel, type ServerModel} from './model/createServerModel';
import type {ModelRequest, ModelResponse} from './model/route';
import type {ServerModelOptions} from './model/serverEnvironment';

const HOST = '127.0.0.1';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, cache-control, content-type',
  'access-control-expose-headers': '*',
  'access-control-max-age': '7200',
};

export interface StandInServerOptions extends ServerModelOptions {
  /** The default, 0, takes a free port. */
  port?: number;
  /** Delays each API response. */
  latencyMs?: number;
}

/** Returns a response that replaces the model's, or undefined to let the request through. */
type RequestInterceptor = (
  request: ModelRequest,
) => ModelResponse | undefined | Promise<ModelResponse | undefined>;

export interface StandInServer extends Pick<ServerModel, 'web' | 'defaultProjectId'> {
  url: string;
  setRequestInterceptor(interceptor: RequestInterceptor | null): void;
  close(): Promise<void>;
}

/** Serves a new, empty server model on loopback. */
export async function startStandInServer({
  port = 0,
  latencyMs = 0,
  ...modelOptions
}: StandInServerOptions = {}): Promise<StandInServer> {
  const model = createServerModel(modelOptions);
  let interceptRequest: RequestInterceptor | null = null;

  async function getResponse(message: IncomingMessage): Promise<ModelResponse> {
    if (message.method === 'OPTIONS') return {status: 204, headers: {}, body: ''};
    try {
      const request = await readRequest(message);
      await delay(latencyMs);
      return (await interceptRequest?.(request)) ?? model.handleRequest(request);
    } catch (error) {
      return {status: 400, headers: {}, body: JSON.stringify({message: String(error)})};
    }
  }

  async function respond(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const {status, headers, body} = await getResponse(message);
    const date = new Date(model.environment.getTimestamp()).toUTCString();
    response.writeHead(status, {...CORS_HEADERS, date, ...headers}).end(body);
  }

  const httpServer = createServer((message, response) => void respond(message, response));
  // Tests share this process. After a stall past the default 5 s, the server would close an idle
  // connection just as the client reuses it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    web: model.web,
    defaultProjectId: model.defaultProjectId,
    setRequestInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

async function readRequest(message: IncomingMessage): Promise<ModelRequest> {
  const url = new URL(message.url ?? '/', `http://${HOST}`);
  const bodyText = await text(message);
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: {authorization: message.headers.authorization, cookie: message.headers.cookie},
    body: bodyText ? JSON.parse(bodyText) : {},
  };
}
