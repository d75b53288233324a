import ipaddr from 'ipaddr.js';

const MAX_ADDRESS_LENGTH = 2_000;
const MAX_PORT = 65_535;
const DEFAULT_PORTS: Record<string, number> = {http: 80, https: 443};

// React Native's URL class does not normalize or validate. This pattern admits no user name and
// no backslash, so the platform's HTTP stack cannot read a different host from the result.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[^\s/\\?#@:%[\]]+)(?::(\d+))?(\/[^\s\\?#]*)?(?:[?#]\S*)?$/i;
const HOST_NAME_PATTERN = /^[\w\u00a1-\uffff-]+(\.[\w\u00a1-\uffff-]+)*\.?$/;
/** The API root, or a page of the web app whose address was copied from a browser. */
const ROUTE_SUFFIX_PATTERN =
  /\/(api\/v[12]|login|projects\/-?\d+|tasks\/(\d+|by)|user\/settings)(\/.*)?$/i;

const LOCAL_HOST_NAME_PATTERN = /^[\w-]+$|\.(local|lan|home\.arpa|internal)\.?$/;
const LOCAL_IP_RANGES = ['loopback', 'private', 'linkLocal', 'carrierGradeNat', 'uniqueLocal'];

type ServerAddressResult =
  | {status: 'valid'; baseUrl: string; isEncrypted: boolean}
  | {status: 'malformed'}
  /** An http address outside the local network. */
  | {status: 'insecure'};

/** Normalizes an address as typed or pasted. `baseUrl` has no trailing slash and no API path. */
export function parseServerAddress(input: string): ServerAddressResult {
  const match = input.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.exec(input.trim());
  if (!match) return {status: 'malformed'};

  const [, rawScheme = 'https', rawHost = '', rawPort, rawPath = ''] = match;
  const scheme = rawScheme.toLowerCase();
  const host = parseHost(rawHost.toLowerCase());
  const port = Number(rawPort ?? DEFAULT_PORTS[scheme]);
  if (!host || port < 1 || port > MAX_PORT) return {status: 'malformed'};

  const isEncrypted = scheme === 'https';
  if (!isEncrypted && !host.isLocal) return {status: 'insecure'};

  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  const path = rawPath.replace(ROUTE_SUFFIX_PATTERN, '').replace(/\/+$/, '');
  return {status: 'valid', baseUrl: `${scheme}://${host.name}${portSuffix}${path}`, isEncrypted};
}

function parseHost(host: string): {name: string; isLocal: boolean} | null {
  const unbracketedHost = host.replace(/^\[|\]$/g, '');
  // An IP address is tested first: `134744072` is 8.8.8.8, not a single-label host name.
  if (ipaddr.isValid(unbracketedHost)) {
    const address = ipaddr.process(unbracketedHost);
    return {
      name: address.kind() === 'ipv6' ? `[${address.toString()}]` : address.toString(),
      isLocal: LOCAL_IP_RANGES.includes(address.range()),
    };
  }
  if (!HOST_NAME_PATTERN.test(host)) return null;
  return {name: host, isLocal: LOCAL_HOST_NAME_PATTERN.test(host)};
}
