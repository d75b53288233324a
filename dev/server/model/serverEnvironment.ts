export const NULL_DATE = '0001-01-01T00:00:00Z';

const versionCollator = new Intl.Collator('en', {numeric: true});

export interface ServerModelOptions {
  clock?: {getTimestamp(): number};
  /** The release to imitate, from `v0.24.6` to `v2.9.1`. */
  version?: string;
  maxItemsPerPage?: number;
  /** The offset of the server's time zone. */
  utcOffsetMinutes?: number;
  /** The lifetime of a login token from version 2.0 on. */
  accessTokenLifetimeMs?: number;
  /** With false, the server accepts only single sign-on and API tokens. */
  isPasswordLoginEnabled?: boolean;
}

export type ServerEnvironment = ReturnType<typeof createServerEnvironment>;

export function createServerEnvironment({
  clock = {getTimestamp: () => Date.now()},
  version = 'v2.4.0',
  maxItemsPerPage = 50,
  utcOffsetMinutes = 0,
  accessTokenLifetimeMs = 600_000,
  isPasswordLoginEnabled = true,
}: ServerModelOptions) {
  const utcOffsetMs = utcOffsetMinutes * 60_000;
  const offsetDigits = new Date(Math.abs(utcOffsetMs)).toISOString().slice(11, 16);
  const offsetSuffix = utcOffsetMs === 0 ? 'Z' : `${utcOffsetMs > 0 ? '+' : '-'}${offsetDigits}`;

  return {
    version,
    maxItemsPerPage,
    utcOffsetMs,
    accessTokenLifetimeMs,
    isPasswordLoginEnabled,

    /** The server stores whole seconds. */
    getTimestamp: () => Math.floor(clock.getTimestamp() / 1000) * 1000,

    /** `release` is a major and a minor number, such as `2.4`. */
    isBefore(release: string): boolean {
      return versionCollator.compare(this.version, `v${release}`) < 0;
    },

    formatApiTime(timestamp: number | null): string {
      if (timestamp === null) return NULL_DATE;
      return new Date(timestamp + utcOffsetMs).toISOString().slice(0, 19) + offsetSuffix;
    },
  };
}

export function parseTime(text: string | null | undefined): number | null {
  return !text || text === NULL_DATE ? null : Date.parse(text);
}
