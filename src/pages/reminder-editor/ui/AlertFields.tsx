import {useState} from 'react';
import {
  ALERT_REPEAT_CHOICES_MINUTES,
  describePassedAlert,
  EARLY_ALERT_CHOICES_MINUTES,
  formatAlertInterval,
  formatEarlyAlert,
  type ReminderDraft,
  type Timing,
} from '../../../entities/reminder';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {useDisplayTime, type DisplayTime} from '../../../shared/services';
import type {LocalTime} from '../../../shared/time';
import {ActionSheet, OptionRow, SwitchRow, type IconName} from '../../../shared/ui';

interface AlertFieldsProps {
  draft: ReminderDraft;
  onChange: (fields: Partial<ReminderDraft>) => void;
}

/** Says when the alert comes where the due time does not tell, and warns when it cannot come. */
function describeAlert(
  timing: Timing,
  defaultAlertTime: LocalTime,
  displayTime: DisplayTime,
): string | undefined {
  if (timing.date === null) return strings.editor.alertNeedsDate;
  const warning = describePassedAlert(timing, defaultAlertTime, displayTime);
  if (warning !== null) return warning;
  if (timing.time !== null) return undefined;
  return strings.editor.alertAt(displayTime.formatter.formatLocalTime(defaultAlertTime));
}

export function AlertFields({draft, onChange}: AlertFieldsProps) {
  const text = strings.editor;
  const {defaultAlertTime} = useSettings();
  const description = describeAlert(draft.timing, defaultAlertTime, useDisplayTime());
  return (
    <>
      <SwitchRow
        icon="bell"
        title={text.alert}
        subtitle={draft.alertEnabled ? description : undefined}
        isOn={draft.alertEnabled}
        onChange={alertEnabled => onChange({alertEnabled})}
      />
      {draft.alertEnabled && draft.timing.date !== null && (
        <>
          <MinutesChoiceRow
            icon="hourglass"
            title={text.earlyAlert}
            choices={EARLY_ALERT_CHOICES_MINUTES}
            formatChoice={formatEarlyAlert}
            minutes={draft.earlyAlertMinutes}
            onChange={earlyAlertMinutes => onChange({earlyAlertMinutes})}
          />
          <MinutesChoiceRow
            icon="alarmClock"
            title={text.keepAlerting}
            hint={text.keepAlertingHint}
            choices={ALERT_REPEAT_CHOICES_MINUTES}
            formatChoice={formatAlertInterval}
            minutes={draft.alertRepeatMinutes}
            onChange={alertRepeatMinutes => onChange({alertRepeatMinutes})}
          />
        </>
      )}
    </>
  );
}

interface MinutesChoiceRowProps {
  icon: IconName;
  title: string;
  hint?: string;
  choices: readonly number[];
  formatChoice: (minutes: number) => string;
  /** Null is Off. */
  minutes: number | null;
  onChange: (minutes: number | null) => void;
}

function MinutesChoiceRow(props: MinutesChoiceRowProps) {
  const {icon, title, hint, choices, formatChoice, minutes, onChange} = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getLabel = (choice: number | null) =>
    choice === null ? strings.editor.off : formatChoice(choice);

  return (
    <>
      <OptionRow
        hasChevron
        icon={icon}
        title={title}
        value={getLabel(minutes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        message={hint}
        actions={[null, ...choices].map(choice => ({
          label: getLabel(choice),
          isSelected: choice === minutes,
          onPress: () => onChange(choice),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
