import {
  buildDraft,
  formatAlertInterval,
  formatDue,
  formatEarlyAlert,
  formatRepeatDescription,
  useChangeFailureMessage,
  type Reminder,
} from '../../../entities/reminder';
import {useSettings} from '../../../entities/settings';
import {editReminder} from '../../../features/save-reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {OptionRow, SwitchRow} from '../../../shared/ui';

export function ScheduleRows({reminder}: {reminder: Reminder}) {
  const text = strings.detail;
  const displayTime = useDisplayTime();
  const {state, dueAt, hasTime, repeatRule, completedAt} = reminder;
  return (
    <>
      <OptionRow
        icon="calendar"
        title={dueAt === null ? text.noDate : formatDue(reminder, displayTime)}
        subtitle={dueAt !== null && !hasTime ? text.allDay : undefined}
      />
      {repeatRule && (
        <OptionRow icon="recurrence" title={formatRepeatDescription(repeatRule, displayTime)} />
      )}
      {state === 'todo' && dueAt !== null && <AlertRow reminder={reminder} />}
      {state === 'done' && completedAt !== null && (
        <OptionRow
          icon="tabHistory"
          title={text.completed}
          subtitle={displayTime.formatter.formatTimestamp(completedAt)}
        />
      )}
    </>
  );
}

function AlertRow({reminder}: {reminder: Reminder}) {
  const text = strings.detail;
  const services = useServices();
  const {formatter, timeZone} = useDisplayTime();
  const {defaultAlertTime} = useSettings();
  const showFailure = useChangeFailureMessage();
  const {alertEnabled, hasTime, earlyAlertMinutes, alertRepeatMinutes} = reminder;
  const details = [
    !hasTime && text.alertAt(formatter.formatLocalTime(defaultAlertTime)),
    earlyAlertMinutes !== null && formatEarlyAlert(earlyAlertMinutes),
    alertRepeatMinutes !== null && text.alertRepeats(formatAlertInterval(alertRepeatMinutes)),
  ].filter(Boolean);
  const rowProps = {
    icon: alertEnabled ? 'bell' : 'bellOff',
    subtitle: alertEnabled && details.length > 0 ? details.join(' · ') : undefined,
  } as const;

  function saveAlertEnabled(isEnabled: boolean) {
    const initialDraft = buildDraft(reminder, timeZone);
    const draft = {...initialDraft, alertEnabled: isEnabled};
    editReminder(services, {reminderId: reminder.id, initialDraft, draft}).catch(showFailure);
  }

  // A read-only reminder has no editor, and its alert belongs to this phone.
  return reminder.isReadOnly ? (
    <SwitchRow {...rowProps} title={text.alert} isOn={alertEnabled} onChange={saveAlertEnabled} />
  ) : (
    <OptionRow {...rowProps} title={alertEnabled ? text.alertOn : text.alertOff} />
  );
}
