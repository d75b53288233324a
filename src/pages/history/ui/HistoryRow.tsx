import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {formatRepeatLabel} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {areRowPropsEqual} from '../../../shared/paging';
import {useDisplayTime} from '../../../shared/services';
import {sizes, spacing} from '../../../shared/theme';
import {
  CheckboxMark,
  ListRowTexts,
  SpringPressable,
  Tag,
  type RowMetadataEntry,
} from '../../../shared/ui';
import type {HistoryEntry} from '../model/historyEntry';

export const HistoryRow = memo(function HistoryRowView({entry}: {entry: HistoryEntry}) {
  const navigation = useNavigation();
  const displayTime = useDisplayTime();
  const {reminderId, title, onTime, repeatRule, notesExcerpt, highlights} = entry;
  const time = displayTime.formatter.formatLocalTime(entry.time);
  const status = strings.history.filters[onTime ? 'onTime' : 'late'];
  const repeatLabel = repeatRule && formatRepeatLabel(repeatRule, displayTime);
  const metadata: RowMetadataEntry[] = [{text: time}];
  if (repeatLabel) metadata.push({icon: 'repeat', text: repeatLabel});
  return (
    <SpringPressable
      aria-label={[title, status, notesExcerpt, time, repeatLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ReminderDetail', {reminderId})}
      pressedScale={0.99}
      style={styles.row}
    >
      <CheckboxMark isInline isChecked />
      <ListRowTexts
        {...{title, notesExcerpt, highlights, metadata}}
        badge={<Tag label={status} isDanger={!onTime} />}
      />
    </SpringPressable>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9,
  },
});
