import {StyleSheet, View} from 'react-native';
import {findMatchedSubstrings} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {sizes, spacing} from '../../../shared/theme';
import {
  AppIcon,
  AppText,
  HighlightedText,
  InlineIcon,
  SpringPressable,
  Tag,
  type SpringPressableProps,
} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from '../model/dueGroups';
import {buildRowMetadata, type MetadataEntry} from '../model/rowMetadata';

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
      <View style={styles.texts}>
        <HighlightedText
          variant="rowTitle"
          numberOfLines={3}
          text={title}
          highlights={findMatchedSubstrings(title, terms)}
        />
        {notesExcerpt !== null && (
          <HighlightedText
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            text={notesExcerpt}
            highlights={findMatchedSubstrings(notesExcerpt, terms)}
          />
        )}
        {metadata.length > 0 && <MetadataLine entries={metadata} />}
      </View>
      {syncState === 'pending' && <AppIcon name="cloudUpload" size={20} color="textSecondary" />}
      {syncState === 'error' && <Tag label={SYNC_LABELS.error} isDanger />}
    </SpringPressable>
  );
}

function MetadataLine({entries}: {entries: MetadataEntry[]}) {
  return (
    <View style={styles.metadata}>
      {entries.map(({text, icon, isDanger}, index) => (
        <View key={index} style={styles.entry}>
          {icon && <InlineIcon name={icon} size={14} color="textSecondary" />}
          <AppText
            variant="metadata"
            color={isDanger ? 'danger' : 'textSecondary'}
            style={styles.entryText}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginEnd: spacing.sm,
    paddingStart: 6,
    paddingEnd: spacing.md,
    paddingVertical: 9,
    borderRadius: sizes.radius,
  },
  texts: {flex: 1, gap: 2},
  metadata: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  entry: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3},
  entryText: {flexShrink: 1},
});
