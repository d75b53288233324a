export {formatServerAddress} from './lib/formatServerAddress';
export type {ServerConfig} from './model/serverConfig';
export {createServerConnection, type ServerConnection} from './model/serverConnection';
export {useServerConfig} from './model/useServerConfig';
