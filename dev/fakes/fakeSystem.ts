import {createStore} from 'zustand';
import type {
  BackgroundTasks,
  HapticEffect,
  Haptics,
  KeyboardMonitor,
  NetworkMonitor,
  RegionalSettings,
  RegionalSettingsProvider,
  SystemAppearance,
} from '../../src/shared/platform';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** Notifies subscribers. It does not block requests. */
  setConnected(isConnected: boolean): void;
  removeListeners(): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    isConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
    removeListeners: () => listeners.clear(),
  };
}

interface FakeBackgroundTasks extends BackgroundTasks {
  isEnabled(): boolean;
  /** Performs one periodic run. It does nothing while runs are disabled. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let taskHandler: (() => Promise<void>) | undefined;
  let isEnabled = false;

  return {
    setTaskHandler(handler) {
      taskHandler = handler;
    },
    async setEnabled(value) {
      isEnabled = value;
    },
    isEnabled: () => isEnabled,
    async runTask() {
      if (isEnabled) await taskHandler?.();
    },
  };
}

export function createFakeHaptics(): Haptics & {effects: HapticEffect[]} {
  const effects: HapticEffect[] = [];
  return {
    trigger(effect) {
      effects.push(effect);
    },
    effects,
  };
}

interface FakeRegionalSettingsProvider extends RegionalSettingsProvider {
  updateRegionalSettings(changes: Partial<RegionalSettings>): void;
}

export function createFakeRegionalSettingsProvider(
  initialSettings: RegionalSettings,
): FakeRegionalSettingsProvider {
  let settings = initialSettings;
  return {
    getRegionalSettings: () => ({...settings}),
    updateRegionalSettings(changes) {
      settings = {...settings, ...changes};
    },
  };
}

export function createFakeSystemAppearance(): SystemAppearance & {getColorScheme(): string} {
  let colorScheme = 'system';
  return {
    setColorScheme(scheme) {
      colorScheme = scheme;
    },
    getColorScheme: () => colorScheme,
  };
}

export interface FakeKeyboardMonitor extends KeyboardMonitor {
  setTopEdge(topEdge: number | null): void;
}

export function createFakeKeyboardMonitor(): FakeKeyboardMonitor {
  const {getState, setState, subscribe} = createStore<number | null>(() => null);
  return {getTopEdge: getState, setTopEdge: setState, subscribe};
}
