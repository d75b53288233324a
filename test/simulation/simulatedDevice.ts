import {createFakeFileStore} from '../../dev/fakes/fakeFileStore';
import {createFakeCredentialStore, createFakeKeyValueStore} from '../../dev/fakes/fakeStorage';
import {
  createFakeBackgroundTasks,
  createFakeNetworkMonitor,
  createFakeRegionalSettingsProvider,
} from '../../dev/fakes/fakeSystem';
import {createServerConnection} from '../../src/entities/server-config';
import {finishDeletions} from '../../src/features/delete-reminder';
import {createSyncEngine} from '../../src/features/sync-tasks';
import {openDatabase} from '../../src/shared/db';
import {createAppServices} from '../../src/shared/services';

/** What a killed process gets for any call, so that it runs no further. */
const suspendForever = () => new Promise<never>(() => {});

/** A phone whose storage outlives its processes. It runs sync and the use cases, without alerts. */
export function createSimulatedDevice({name, timeZone, skewMs, sqlite, getTimestamp, sendRequest}) {
  const networkMonitor = createFakeNetworkMonitor();
  const storage = {
    keyValueStore: createFakeKeyValueStore(),
    credentialStore: createFakeCredentialStore(),
    fileStore: createFakeFileStore(),
    backgroundTasks: createFakeBackgroundTasks(),
    regionalSettingsProvider: createFakeRegionalSettingsProvider({timeZone}),
    networkMonitor,
  };
  const timers = new Set<{fireAt: number; callback: () => void}>();
  let reportKill;
  let killed;

  const device = {
    name,
    timeZone,
    skewMs,
    sqlite,
    networkMonitor,
    services: null,
    engine: null,
    isAlive: false,
    /** The process is killed at this many SQL statements from now. */
    statementsUntilKill: Infinity,

    async start() {
      let isCurrent = true;
      killed = new Promise(resolve => (reportKill = resolve)).then(() => undefined);
      device.kill = () => {
        isCurrent = false;
        device.isAlive = false;
        device.statementsUntilKill = Infinity;
        sqlite.loseOpenTransaction();
        networkMonitor.removeListeners();
        timers.clear();
        reportKill();
      };
      const platform = {...storage, clock: createClock(() => isCurrent)};
      const execute = (sql, parameters) => {
        if (isCurrent && --device.statementsUntilKill <= 0) device.kill();
        return isCurrent ? sqlite.execute(sql, parameters) : suspendForever();
      };
      const transport = async request => {
        if (!isCurrent) return suspendForever();
        const response = sendRequest(device, request);
        await response.catch(() => {});
        return isCurrent ? response : suspendForever();
      };

      device.isAlive = true;
      const appDatabase = await openDatabase({open: async () => ({execute})});
      device.services = createAppServices(platform, appDatabase);
      await finishDeletions(device.services, Number.MAX_SAFE_INTEGER);
      const serverConnection = createServerConnection({...platform, transport});
      device.engine = createSyncEngine(device.services, serverConnection);
    },

    kill() {},

    /** Resolves when `work` does, or when the process is killed. */
    waitUnlessKilled: work => Promise.race([work, killed]),

    /** Restarts a killed process, and lets sync finish. */
    async waitForIdle() {
      do {
        if (!device.isAlive) await device.start();
        // The query waits for a transaction that a timer has begun.
        await device.waitUnlessKilled(device.services.database.query('SELECT 1'));
        await device.waitUnlessKilled(device.engine.waitForIdle());
      } while (!device.isAlive);
    },

    async runDueTimers() {
      const dueTimers = [...timers].filter(({fireAt}) => fireAt <= getTimestamp());
      for (const timer of dueTimers.sort((first, second) => first.fireAt - second.fireAt)) {
        if (!timers.delete(timer)) continue;
        timer.callback();
        await device.waitForIdle();
      }
    },
  };

  function createClock(isCurrent) {
    return {
      getTimestamp: () => getTimestamp() + device.skewMs,
      startTimer(callback, delayMs) {
        const timer = {fireAt: getTimestamp() + delayMs, callback};
        if (isCurrent()) timers.add(timer);
        return () => timers.delete(timer);
      },
    };
  }

  return device;
}
