import {StyleSheet, View} from 'react-native';
import {buildSchedule, formatDue, formatRepeatLabel} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {DismissibleChip, InlineError} from '../../../shared/ui';
import type {QuickAddResult, RecognizedPhrase} from '../model/parseQuickAdd';

interface QuickAddChipsProps {
  preview: QuickAddResult;
  onDismiss: (kind: RecognizedPhrase['kind']) => void;
}

export function QuickAddChips({preview, onDismiss}: QuickAddChipsProps) {
  const text = strings.quickAdd;
  const displayTime = useDisplayTime();
  const {timing, phrases, unsupportedRepeatText} = preview;
  if (phrases.length === 0 && unsupportedRepeatText === null) return null;

  const dueLabel = formatDue(buildSchedule(timing, displayTime.timeZone), displayTime);
  const repeatLabel = timing.repeatRule && formatRepeatLabel(timing.repeatRule, displayTime);
  const hasDuePhrase = phrases.some(phrase => phrase.kind === 'due');
  return (
    <View aria-live="polite" style={styles.chips}>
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
      {unsupportedRepeatText !== null && (
        <View style={styles.note}>
          <InlineError message={text.unsupportedRepeat(unsupportedRepeatText)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets overlap the space above and below them.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  note: {width: '100%', paddingBottom: spacing.xs},
});
