import assert from 'node:assert/strict';
import {TaskServerError} from '../../src/shared/api';
import {HOUR_MS, MINUTE_MS} from '../../src/shared/time';
import {checkGuarantees, checkRowsRetained} from './guarantees';
import {actOnPhone} from './phoneActions';
import {actOnWeb} from './webActions';
import {createWorld, type World} from './world';

const STEP_COUNT = 40;
const MAX_SETTLING_ROUNDS = 8;
const FAULTS = [
  'dropResponse',
  'dropResponse',
  'truncatedBody',
  'timeout',
  'unreachable',
  'serverError',
  'rateLimited',
  'htmlPage',
  'proxyNotFound',
];

/** People act at least this far apart. */
function advanceByActionTime(world: World) {
  world.advanceTime(2000 + world.random.getIndex(400));
}

async function syncDevice(device) {
  device.engine.requestSync();
  await device.waitForIdle();
}

/** A kill in the middle of a user's own transaction would leave its outcome unknown to the checks. */
async function runUserAction(device, action) {
  const {statementsUntilKill} = device;
  device.statementsUntilKill = Infinity;
  const result = await action();
  device.statementsUntilKill = statementsUntilKill;
  return result;
}

async function signIn(world: World, device) {
  const {engine} = device;
  device.statementsUntilKill = Infinity;
  await engine.runWhilePaused(() => world.server.connectDevice(engine.connection));
  await device.waitForIdle();
}

/**
 * Acts in the middle of a sync. Nobody else writes between a device's read and its write, which is
 * a documented limit, so others act only before a read.
 */
async function actDuringRequest(world: World, device, request, busyDevices: Set<unknown>) {
  const {random} = world;
  advanceByActionTime(world);
  if (request.method !== 'GET' || random.hasChance(30)) {
    await runUserAction(device, () => actOnPhone(world, device));
    return;
  }
  await actOnWeb(world);
  const otherDevice = random.pickItem(world.devices);
  if (!busyDevices.has(otherDevice)) await syncDevice(otherDevice);
}

function injectFaults(world: World) {
  const {random, server} = world;
  const faultRate = random.pickItem([0.02, 0.1, 0.25]);
  const busyDevices = new Set();
  // Pages are requested in parallel. One request at a time keeps a run reproducible.
  const queues = new Map();

  async function handleRequest(device, request, send, services) {
    const isWrite = request.method !== 'GET';
    if (!device.isAlive || device.services !== services) throw new TaskServerError('offline');
    busyDevices.add(device);
    if (request.url.includes('/tasks') && random.hasChance(isWrite ? 15 : 3)) {
      await actDuringRequest(world, device, request, busyDevices);
    }
    busyDevices.delete(device);

    const fault =
      random.hasChance(100 * (isWrite ? 2 * faultRate : faultRate / 2)) && random.pickItem(FAULTS);
    const isKilled = random.hasChance(isWrite ? 5 : 0.5);
    if (fault) server.failNextRequest(fault);
    if (isWrite || fault || isKilled) {
      world.log(
        `  ${device.name} ${request.method} ${request.url.split('v1')[1]} ${fault || ''}${isKilled ? ' killed' : ''}`,
      );
    }
    try {
      return await send();
    } finally {
      if (isKilled) device.kill();
    }
  }

  world.handleRequest = (device, request, send) => {
    const {services} = device;
    const response = (queues.get(services) ?? Promise.resolve()).then(() =>
      handleRequest(device, request, send, services),
    );
    queues.set(
      services,
      response.catch(() => {}),
    );
    return response;
  };
}

async function actAndMaybeUndo(world: World, device) {
  const undo = await runUserAction(device, () => actOnPhone(world, device));
  if (!undo || world.random.hasChance(70)) return;
  await device.waitForIdle();
  advanceByActionTime(world);
  await actOnWeb(world);
  await syncDevice(device);
  await runUserAction(device, undo);
}

async function toggleNetwork(world: World, {name, networkMonitor}) {
  const isOnline = !(await networkMonitor.isConnected());
  world.log(`${name} is ${isOnline ? 'online' : 'offline'}`);
  networkMonitor.setConnected(isOnline);
}

function scheduleKill(world: World, device) {
  device.statementsUntilKill = 1 + world.random.getIndex(60);
  world.log(`${device.name} will be killed after ${device.statementsUntilKill} statements`);
}

function toggleArchive(world: World) {
  const isArchived = world.random.hasChance(50);
  world.log(`web sets is_archived=${isArchived}`);
  world.wasArchived ||= isArchived;
  world.server.web.updateProject(world.sideProjectId, {is_archived: isArchived});
}

function changeClock(world: World, device) {
  if (world.random.hasChance(70)) return;
  world.hasClockJumped = true;
  device.skewMs += world.random.pickItem([-HOUR_MS, -MINUTE_MS, HOUR_MS]);
  world.log(`${device.name} has skewMs=${device.skewMs}`);
}

const STEPS = [
  ...Array(18).fill(actAndMaybeUndo),
  ...Array(7).fill(actOnWeb),
  ...Array(6).fill((_, device) => syncDevice(device)),
  ...Array(5).fill(toggleNetwork),
  ...Array(3).fill(world =>
    world.advanceTime(world.random.pickItem([5000, MINUTE_MS, 9 * HOUR_MS])),
  ),
  scheduleKill,
  scheduleKill,
  toggleArchive,
  changeClock,
  signIn,
];

async function runStep(world: World) {
  const device = world.random.pickItem(world.devices);
  advanceByActionTime(world);
  await world.random.pickItem(STEPS)(world, device);
  await device.waitForIdle();
  for (const otherDevice of world.devices) await otherDevice.runDueTimers();
  checkRowsRetained(world);
}

/** Does what a user does about a prompt or an error badge. */
async function resolvePrompts(world: World, device) {
  const {engine, sqlite} = device;
  const {needsSignIn, missingCount} = engine.statusStore.getState();
  if (needsSignIn) await signIn(world, device);
  if (missingCount > 0) await engine.answerMassDeletion('delete');
  for (const {id} of sqlite.query("SELECT id FROM reminders WHERE sync_state = 'error'")) {
    await engine.retryChange(id);
  }
  await device.waitForIdle();
}

/** Polls until a whole round writes nothing and costs two requests a device. */
async function runUntilIdle(world: World) {
  let activityCount = 0;
  let requestCount = 0;
  world.log('Faults and edits stop');
  world.handleRequest = (_, request, send) => {
    if (!request.url.includes('/user/token')) requestCount += 1;
    return send();
  };
  world.server.web.updateProject(world.sideProjectId, {is_archived: false});
  world.advanceTime(10 * MINUTE_MS);
  for (const device of world.devices) {
    device.statementsUntilKill = Infinity;
    device.sqlite.subscribe(sql => {
      if (/^(INSERT|UPDATE|DELETE)/.test(sql) && !sql.includes('sync_checkpoint'))
        activityCount += 1;
    });
    device.networkMonitor.setConnected(true);
    await device.waitForIdle();
    await device.runDueTimers();
    await resolvePrompts(world, device);
    // A deletion and a returning task can cancel out in the count, until the next full listing.
    if (world.wasArchived) await device.engine.syncNow();
  }

  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUNDS; roundIndex++) {
    // Before version 2.4, a poll lists the changes of the last 14 hours or more.
    world.advanceTime(roundIndex === 2 ? 20 * HOUR_MS : MINUTE_MS);
    activityCount = 0;
    requestCount = 0;
    for (const device of world.devices) {
      await syncDevice(device);
      await resolvePrompts(world, device);
    }
    if (activityCount === 0 && requestCount === 2 * world.devices.length) return;
  }
  assert.fail(`Idleness: ${activityCount} writes and ${requestCount} requests in the last round`);
}

/** Runs one seeded history, and rejects with its trace when a guarantee is broken. */
export async function runSimulation(seed: number): Promise<void> {
  const world = await createWorld(seed);
  try {
    // A task that nobody deletes, by which a phone recognizes the server when it signs in again.
    world.server.web.createTask({title: 'Anchor'});
    for (const device of world.devices) {
      await device.start();
      await signIn(world, device);
    }
    injectFaults(world);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await runStep(world);
    await runUntilIdle(world);
    await checkGuarantees(world);
  } catch (error) {
    const message = `SEED=${seed}: ${error.message}\n${world.trace.join('\n')}`;
    throw new Error(message, {cause: error});
  } finally {
    world.devices.forEach(device => device.kill());
  }
}
