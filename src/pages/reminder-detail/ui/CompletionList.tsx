import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectCompletions} from '../../../entities/completion';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {AppButton, AppText, InlineError, SectionHeading, Tag} from '../../../shared/ui';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 30;

/** A repeating reminder's completions, newest first. */
export function CompletionList({reminderId}: {reminderId: string}) {
  const text = strings.detail;
  const {database} = useServices();
  const {formatter} = useDisplayTime();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const query = useQuery({
    queryKey: ['reminder-completions', reminderId, rowCount],
    // One extra row tells whether there are more.
    queryFn: () =>
      selectCompletions(
        database,
        `WHERE reminder_id = ? AND reopened_at IS NULL
         ORDER BY completed_at DESC LIMIT ${rowCount + 1}`,
        [reminderId],
      ),
    placeholderData: keepPreviousData,
  });
  const completions = query.data ?? [];
  if (completions.length === 0 && !query.isError) return null;

  return (
    <>
      <SectionHeading title={text.completions} />
      {completions.slice(0, rowCount).map(({id, completedAt, onTime}) => (
        <View key={id} accessible style={styles.row}>
          <AppText variant="secondary" style={styles.time}>
            {formatter.formatTimestamp(completedAt)}
          </AppText>
          <Tag isDanger={!onTime} label={onTime ? text.onTime : text.late} />
        </View>
      ))}
      {completions.length > rowCount && (
        <AppButton
          variant="link"
          label={text.showMore}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
      {query.isError && (
        <InlineError
          message={text.completionsFailed}
          action={{label: strings.common.retry, onPress: () => void query.refetch()}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  time: {flex: 1},
});
