import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatRepeatLabel} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {areRowPropsEqual} from '../../../shared/paging';
import {useDisplayTime} from '../../../shared/services';
import {sizes, spacing} from '../../../shared/theme';
import {
  AppText,
  CheckboxMark,
  HighlightedText,
  InlineIcon,
  SpringPressable,
  Tag,
} from '../../../shared/ui';
import type {HistoryEntry} from '../model/historyEntry';

export const HistoryRow = memo(function HistoryRowView({entry}: {entry: HistoryEntry}) {
  const navigation = useNavigation();
  const displayTime = useDisplayTime();
  const {reminderId, title, onTime, repeatRule, notesExcerpt, highlights} = entry;
  const time = displayTime.formatter.formatTime(entry.time);
  const status = strings.history.filters[onTime ? 'onTime' : 'late'];
  const repeatLabel = repeatRule && formatRepeatLabel(repeatRule, displayTime);
  return (
    <SpringPressable
      aria-label={[title, status, notesExcerpt, time, repeatLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ReminderDetail', {reminderId})}
      pressedScale={0.99}
      style={styles.row}
    >
      <CheckboxMark isInline isChecked />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <HighlightedText
            variant="rowTitle"
            text={title}
            highlights={highlights}
            numberOfLines={3}
            style={styles.title}
          />
          <Tag label={status} isDanger={!onTime} />
        </View>
        {notesExcerpt !== null && (
          <HighlightedText
            variant="metadata"
            color="textSecondary"
            text={notesExcerpt}
            highlights={highlights}
            numberOfLines={2}
          />
        )}
        <View style={styles.metadata}>
          <AppText variant="metadata" color="textSecondary">
            {time}
          </AppText>
          {repeatLabel && (
            <View style={styles.repeat}>
              <InlineIcon name="repeat" size={14} color="textSecondary" />
              <AppText variant="metadata" color="textSecondary" style={styles.repeatLabel}>
                {repeatLabel}
              </AppText>
            </View>
          )}
        </View>
      </View>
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
  content: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  title: {flex: 1},
  metadata: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  repeat: {flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%'},
  repeatLabel: {flexShrink: 1},
});
