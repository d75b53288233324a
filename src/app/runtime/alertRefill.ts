import {applyTimeZone} from '../../features/reschedule-reminder';
import {createAlertReconciler} from '../../features/schedule-alerts';
import {createCoalescedTask} from '../../shared/lib';
import type {AppServices} from '../../shared/services';

/** Planning shares the thread and the database with the screens, and waits this long at most. */
const SCREEN_UPDATE_TIMEOUT_MS = 400;

/** Keeps due times and alerts current after a start, a change and a return to the foreground. */
export function createAlertRefill(services: AppServices) {
  // Separate tasks: alerts read wall-clock values, so a failed zone update does not stop them.
  const timeZoneTask = createCoalescedTask('applyTimeZone', () => applyTimeZone(services));
  const reconciler = createAlertReconciler(services);
  let isForeground = false;
  let cancelDelay: (() => void) | null = null;

  function runNow(): void {
    cancelDelay?.();
    cancelDelay = null;
    timeZoneTask.request();
    reconciler.request();
  }

  function runAfterScreenUpdate(): void {
    timeZoneTask.request();
    cancelDelay ??= services.platform.clock.startTimer(runNow, SCREEN_UPDATE_TIMEOUT_MS);
  }

  function endDelay(): void {
    if (cancelDelay) runNow();
  }

  // Timers stop in the background, so nothing is delayed there.
  services.subscribeToChanges(() => (isForeground ? runAfterScreenUpdate() : runNow()));
  runAfterScreenUpdate();

  return {
    runNow,
    endDelay,
    setForeground(value: boolean): void {
      isForeground = value;
      reconciler.setForeground(value);
      if (value) runAfterScreenUpdate();
      else endDelay();
    },
    /** Ends any delay, and resolves when the alerts match the database. */
    async flush(): Promise<void> {
      await timeZoneTask.waitForIdle();
      endDelay();
      await timeZoneTask.waitForIdle();
      await reconciler.waitForIdle();
    },
  };
}
