import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Completion} from '../../../entities/completion';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {AppButton, AppText, InlineError, SectionHeading, Tag} from '../../../shared/ui';
import {readCompletionPage} from '../api/readCompletionPage';

/** A repeating reminder's completions, newest first, one page at a time. */
export function CompletionList({reminderId}: {reminderId: string}) {
  const text = strings.detail;
  const {database} = useServices();
  const {formatter} = useDisplayTime();
  /** The last completion of each page before the current one. */
  const [cursors, setCursors] = useState<Completion[]>([]);
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: ['reminder-completions', reminderId, cursor],
    queryFn: () => readCompletionPage(database, reminderId, cursor),
    placeholderData: keepPreviousData,
  });
  const {completions = [], nextCursor} = query.data ?? {};
  if (completions.length === 0 && !cursor && !query.isError) return null;

  function showOlder() {
    if (nextCursor && !query.isPlaceholderData) setCursors([...cursors, nextCursor]);
  }

  return (
    <>
      <SectionHeading title={text.completions} />
      {completions.map(({id, completedAt, onTime}) => (
        <View key={id} accessible style={styles.row}>
          <AppText variant="secondary" style={styles.time}>
            {formatter.formatTimestamp(completedAt)}
          </AppText>
          <Tag isDanger={!onTime} label={onTime ? text.onTime : text.late} />
        </View>
      ))}
      {(cursor ?? nextCursor) && (
        <View style={styles.pager}>
          <AppButton
            variant="link"
            label={text.newer}
            isDisabled={!cursor}
            onPress={() => setCursors(cursors.slice(0, -1))}
          />
          <AppButton
            variant="link"
            label={text.older}
            isDisabled={!nextCursor}
            onPress={showOlder}
          />
        </View>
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
  pager: {flexDirection: 'row', justifyContent: 'space-between'},
});
