import type {FakeNotificationScheduler} from '../../fakes/fakeNotificationScheduler';
import {useSchedulerState} from './useSchedulerState';

/** Shows the newest delivered notification over the app. */
export function NotificationBanner({scheduler}: {scheduler: FakeNotificationScheduler}) {
  const notification = useSchedulerState(scheduler).displayed.at(-1);
  if (!notification) return null;
  const {id, title, body, target} = notification;

  return (
    <section className="notification" aria-label="Notification" aria-live="polite">
      <small>Bitbell</small>
      <strong>{title}</strong>
      <p>{body}</p>
      <footer>
        {target && (
          <>
            <button onClick={() => void scheduler.emitAction('done', id)}>Done</button>
            <button onClick={() => void scheduler.emitAction('snooze', id)}>Snooze</button>
          </>
        )}
        <button onClick={() => void scheduler.emitAction('press', id)}>Open</button>
        <button onClick={() => void scheduler.cancelDisplayed([id])}>Dismiss</button>
      </footer>
    </section>
  );
}
