export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Runs `callback` once after `delayMs`, and returns a function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface RegionalSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** IANA name, such as `Europe/London`. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface RegionalSettingsProvider {
  /** Reads the system's current values on every call. */
  getRegionalSettings(): RegionalSettings;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface BackgroundTasks {
  /** Registers the single handler for periodic runs. A run ends when its promise settles. */
  setTaskHandler(handler: () => Promise<void>): void;
  /** Starts or stops periodic runs. Repeating a call has no effect. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface SystemAppearance {
  /** Sets the scheme of system-drawn surfaces: the navigation bar, the keyboard and pickers. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export interface KeyboardMonitor {
  /** The on-screen keyboard's distance from the top of the window, or null while it is hidden. */
  getTopEdge: () => number | null;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
