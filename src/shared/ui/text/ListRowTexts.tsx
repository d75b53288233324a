import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsTextLarge} from '../../theme';
import type {IconName} from '../icon/AppIcon';
import {InlineIcon} from '../icon/InlineIcon';
import {AppText} from './AppText';
import {HighlightedText} from './HighlightedText';

export interface RowMetadataEntry {
  text: string;
  icon?: IconName;
  isDanger?: boolean;
}

interface ListRowTextsProps {
  title: string;
  notesExcerpt: string | null;
  /** Literal substrings to mark in the title and the excerpt. */
  highlights: string[];
  metadata: RowMetadataEntry[];
  /** A tag or an icon beside the title. With large text it ends the metadata line. */
  badge: ReactNode;
}

/** The texts of a reminder in a list. They fill the remaining width of the row. */
export function ListRowTexts({
  title,
  notesExcerpt,
  highlights,
  metadata,
  badge,
}: ListRowTextsProps) {
  const isBadgeBelow = useIsTextLarge() && !!badge;
  return (
    <View style={styles.texts}>
      <View style={styles.titleLine}>
        <HighlightedText
          variant="rowTitle"
          numberOfLines={3}
          text={title}
          highlights={highlights}
          style={styles.title}
        />
        {!isBadgeBelow && badge}
      </View>
      {notesExcerpt !== null && (
        <HighlightedText
          variant="metadata"
          color="textSecondary"
          numberOfLines={2}
          text={notesExcerpt}
          highlights={highlights}
        />
      )}
      {(metadata.length > 0 || isBadgeBelow) && (
        <View style={styles.metadata}>
          {metadata.map(({text, icon, isDanger}, index) => (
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
          {isBadgeBelow && badge}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  title: {flex: 1},
  metadata: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  entry: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3},
  entryText: {flexShrink: 1},
});
