import {StyleSheet} from 'react-native';
import {findMatchedSubstrings} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {sizes, spacing} from '../../../shared/theme';
import {
  InlineIcon,
  ListRowTexts,
  SpringPressable,
  Tag,
  type SpringPressableProps,
} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from '../model/dueGroups';
import {buildRowMetadata} from '../model/rowMetadata';

interface RowContentProps extends Omit<SpringPressableProps, 'children'> {
  reminder: ActiveReminder;
  group: DueGroup;
  terms: readonly string[];
  hasSyncBadge: boolean;
}

const SYNC_LABELS = {
  synced: null,
  pending: strings.activeList.syncPending,
  error: strings.activeList.syncFailed,
};

const SYNC_BADGES = {
  synced: null,
  pending: <InlineIcon name="cloudUpload" size={20} color="textSecondary" />,
  error: <Tag label={SYNC_LABELS.error} isDanger />,
};

/** The pressable part of a row: its title, its metadata line and its sync badge. */
export function RowContent({
  reminder,
  group,
  terms,
  hasSyncBadge,
  ...pressableProps
}: RowContentProps) {
  const {title, notesExcerpt} = reminder;
  const metadata = buildRowMetadata(reminder, group, useDisplayTime());
  const syncState = hasSyncBadge ? reminder.syncState : 'synced';
  const spokenParts = [
    title,
    notesExcerpt,
    ...metadata.map(entry => entry.spokenText ?? entry.text),
    SYNC_LABELS[syncState],
    group === 'overdue' && strings.activeList.groups.overdue,
  ];

  return (
    <SpringPressable
      {...pressableProps}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      pressedScale={0.99}
      style={styles.content}
    >
      <ListRowTexts
        title={title}
        notesExcerpt={notesExcerpt}
        highlights={[title, notesExcerpt ?? ''].flatMap(text => findMatchedSubstrings(text, terms))}
        metadata={metadata}
        badge={SYNC_BADGES[syncState]}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    marginEnd: spacing.sm,
    paddingStart: 6,
    paddingEnd: spacing.md,
    paddingVertical: 9,
    borderRadius: sizes.radius,
  },
});
