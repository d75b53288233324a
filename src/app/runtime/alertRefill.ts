import {applyTimeZone} from '../../features/reschedule-reminder';
import {createAlertReconciler} from '../../features/schedule-alerts';
import {createCoalescedTask} from '../../shared/lib';
import type {AppServices} from '../../shared/services';

/** Planning shares the JavaScript thread and the database with the screens, which go first. */
const SCREEN_UPDATE_DELAY_MS = 400;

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
    cancelDelay ??= services.platform.clock.startTimer(runNow, SCREEN_UPDATE_DELAY_MS);
  }

  // Timers stop in the background, so nothing is delayed there.
  services.subscribeToChanges(() => (isForeground ? runAfterScreenUpdate() : runNow()));
  runAfterScreenUpdate();

  return {
    runNow,
    setForeground(value: boolean): void {
      isForeground = value;
      reconciler.setForeground(value);
      if (value) runAfterScreenUpdate();
      else if (cancelDelay) runNow();
    },
    /** Ends any delay, and resolves when the alerts match the database. */
    async flush(): Promise<void> {
      await timeZoneTask.waitForIdle();
      if (cancelDelay) runNow();
      await timeZoneTask.waitForIdle();
      await reconciler.waitForIdle();
    },
  };
}
