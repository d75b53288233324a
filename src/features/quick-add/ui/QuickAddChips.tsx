import {StyleSheet, View} from 'react-native';
import {
  buildSchedule,
  describePassedAlert,
  formatDue,
  formatRepeatLabel,
} from '../../../entities/reminder';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {DismissibleChip, InlineError} from '../../../shared/ui';
import type {QuickAddResult, RecognizedPhrase} from '../model/parseQuickAdd';

interface QuickAddChipsProps {
  preview: QuickAddResult;
  onDismiss: (kind: RecognizedPhrase['kind']) => void;
}

function describeRepeatLimit({unsupportedRepeat, hasIgnoredRepeatEnd}: QuickAddResult) {
  const text = strings.quickAdd;
  if (unsupportedRepeat?.needsSeveralReminders)
    return text.severalReminders(unsupportedRepeat.text);
  if (unsupportedRepeat) return text.unsupportedRepeat(unsupportedRepeat.text);
  return hasIgnoredRepeatEnd ? text.noRepeatEnd : null;
}

export function QuickAddChips({preview, onDismiss}: QuickAddChipsProps) {
  const text = strings.quickAdd;
  const displayTime = useDisplayTime();
  const {defaultAlertTime} = useSettings();
  const {timing, phrases, unsupportedRepeat} = preview;
  if (phrases.length === 0 && unsupportedRepeat === null) return null;

  const dueLabel = formatDue(buildSchedule(timing, displayTime.timeZone), displayTime);
  const repeatLabel = timing.repeatRule && formatRepeatLabel(timing.repeatRule, displayTime);
  const hasDuePhrase = phrases.some(phrase => phrase.kind === 'due');
  const warning =
    describeRepeatLimit(preview) ?? describePassedAlert(timing, defaultAlertTime, displayTime);
  return (
    <View collapsable={false} aria-live="polite" style={styles.chips}>
      {hasDuePhrase && (
        <DismissibleChip icon="calendarSmall" label={dueLabel} onDismiss={() => onDismiss('due')} />
      )}
      {repeatLabel && (
        <DismissibleChip
          icon="repeat"
          label={hasDuePhrase ? repeatLabel : text.repeatFrom(repeatLabel, dueLabel)}
          onDismiss={() => onDismiss('repeat')}
        />
      )}
      {warning !== null && (
        <View style={styles.note}>
          <InlineError message={warning} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  note: {width: '100%', paddingBottom: spacing.xs},
});
