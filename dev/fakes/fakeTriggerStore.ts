import type {Clock, NotificationRequest} from '../../src/shared/platform';
import {MINUTE_MS, toLocalDateTime, toTimestamp} from '../../src/shared/time';

export type OperatingSystem = 'android' | 'ios';

const IOS_TRIGGER_LIMIT = 64;
const ANDROID_TRIGGER_LIMIT = 500;
/** How late an inexact Android alarm is, unless it is set for less than that ahead. */
export const INEXACT_ALARM_DELAY_MS = 10 * MINUTE_MS;

interface Trigger {
  request: NotificationRequest;
  /** Null when the trigger is still listed but has lost its alarm. */
  alarmAt: number | null;
  isExact: boolean;
}

/** The operating system's pending triggers, with the ways in which each system loses or moves them. */
export function createFakeTriggerStore(
  clock: Clock,
  initialRequests: readonly NotificationRequest[],
  onAlarm: (request: NotificationRequest) => void,
) {
  const triggers = new Map<string, Trigger>(
    initialRequests.map(request => [request.id, {request, alarmAt: request.fireAt, isExact: true}]),
  );
  let cancelTimer: (() => void) | undefined;

  function startTimer() {
    cancelTimer?.();
    const getAlarmAt = (trigger: Trigger) => trigger.alarmAt ?? Infinity;
    const [next] = [...triggers.values()]
      .filter(trigger => trigger.alarmAt !== null)
      .sort((a, b) => getAlarmAt(a) - getAlarmAt(b));
    if (!next) return;
    cancelTimer = clock.startTimer(
      () => {
        remove([next.request.id]);
        onAlarm(next.request);
      },
      getAlarmAt(next) - clock.getTimestamp(),
    );
  }

  function list(): NotificationRequest[] {
    return [...triggers.values()].map(({request}) => request).sort((a, b) => a.fireAt - b.fireAt);
  }

  function remove(ids: readonly string[]) {
    ids.forEach(id => triggers.delete(id));
    startTimer();
  }

  function updateAlarms(getAlarmAt: (trigger: Trigger) => number | null) {
    for (const trigger of triggers.values()) trigger.alarmAt = getAlarmAt(trigger);
    startTimer();
  }

  startTimer();

  return {
    list,
    remove,
    add(request: NotificationRequest, operatingSystem: OperatingSystem, isExact: boolean) {
      if (triggers.size >= ANDROID_TRIGGER_LIMIT && !triggers.has(request.id)) {
        throw new Error(`Maximum limit of concurrent alarms ${ANDROID_TRIGGER_LIMIT} reached`);
      }
      const leadMs = request.fireAt - clock.getTimestamp();
      const delayMs = isExact ? 0 : Math.min(INEXACT_ALARM_DELAY_MS, leadMs);
      triggers.set(request.id, {request, alarmAt: request.fireAt + delayMs, isExact});
      const discarded = operatingSystem === 'ios' ? list().slice(IOS_TRIGGER_LIMIT) : [];
      remove(discarded.map(({id}) => id));
    },
    loseAllAlarms: () => updateAlarms(() => null),
    loseExactAlarms: () => updateAlarms(({alarmAt, isExact}) => (isExact ? null : alarmAt)),
    /** A missed alarm fires at once. An exact one is not set without the permission. */
    restoreAlarms: (allowsExact: boolean) =>
      updateAlarms(({request, isExact}) => (isExact && !allowsExact ? null : request.fireAt)),
    /** Keeps each alarm's wall-clock time. An alarm whose time the new zone has passed is lost. */
    moveToTimeZone: (previousZone: string, timeZone: string) =>
      updateAlarms(({alarmAt}) => {
        if (alarmAt === null) return null;
        const wallClock = toLocalDateTime(alarmAt, previousZone);
        const movedAlarmAt = toTimestamp(wallClock, timeZone) + (alarmAt % MINUTE_MS);
        return movedAlarmAt > clock.getTimestamp() ? movedAlarmAt : null;
      }),
  };
}
