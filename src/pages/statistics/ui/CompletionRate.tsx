import {StyleSheet, View} from 'react-native';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppText, SectionHeading} from '../../../shared/ui';
import {getCompletionPercent, type RangeCounts} from '../model/statistics';

const text = strings.statistics;

export function CompletionRate({counts}: {counts: RangeCounts}) {
  const percent = getCompletionPercent(counts);
  const details = [
    text.rate.completed(counts.completedCount),
    text.rate.stillOverdue(counts.stillOverdueCount),
  ];
  const summary = `${text.rate.title}: ${[text.spokenPercent(percent), ...details].join(', ')}`;
  return (
    <>
      <SectionHeading title={text.rate.title} style={styles.heading} />
      <View accessible role="img" aria-label={summary} style={styles.row}>
        <AppText variant="figure" maxFontSizeMultiplier={1.5} style={styles.figure}>
          {text.percent(percent)}
        </AppText>
        <View style={styles.details}>
          {details.map(detail => (
            <AppText key={detail} variant="metadata" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 14},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg},
  figure: {paddingTop: spacing.xs},
  details: {maxWidth: '100%'},
});
