import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Reminder} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {formatDuration} from '../../../shared/time';
import {Tag} from '../../../shared/ui';

/** `children` are further tags. */
export function StatusTags({reminder, children}: {reminder: Reminder; children?: ReactNode}) {
  const text = strings.detail;
  const {now} = useDisplayTime();
  const {state, dueAt, hasTime, completedOnTime, isReadOnly} = reminder;
  const remainingMs = state === 'todo' && dueAt !== null ? dueAt - now : null;
  return (
    <View style={styles.tags}>
      {remainingMs !== null && remainingMs < 0 && (
        <Tag isDanger label={text.overdueBy(formatDuration(-remainingMs))} />
      )}
      {remainingMs !== null && remainingMs >= 0 && hasTime && (
        <Tag label={text.dueIn(formatDuration(remainingMs))} />
      )}
      {state === 'done' && <Tag label={text.done} />}
      {state === 'done' && completedOnTime !== null && (
        <Tag isDanger={!completedOnTime} label={completedOnTime ? text.onTime : text.late} />
      )}
      {isReadOnly && <Tag label={text.readOnly} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: 10},
});
