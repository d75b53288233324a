import {useIsFocused, useNavigation} from '@react-navigation/native';
import {keepPreviousData, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {strings} from '../../../shared/locale';
import {readDisplayTime, useServices} from '../../../shared/services';
import {
  ChipGroup,
  EmptyState,
  ErrorState,
  ScreenContainer,
  ScreenHeader,
  ScrollScreen,
} from '../../../shared/ui';
import {readStatistics} from '../api/statisticsQueries';
import {STATISTICS_PERIODS, type StatisticsPeriod} from '../model/statistics';
import {CompletionRate} from './CompletionRate';
import {DailyBarChart} from './DailyBarChart';
import {GraceSettingLink} from './GraceSettingLink';
import {OnTimeSplit} from './OnTimeSplit';
import {WeeklyTrendChart} from './WeeklyTrendChart';

const text = strings.statistics;
const periodOptions = STATISTICS_PERIODS.map(value => ({value, label: text.periods[value]}));

export function StatisticsPage() {
  const {database, platform} = useServices();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<StatisticsPeriod>('sevenDays');
  const queryKey = ['statistics', period];
  const isEmpty = useQueryClient().getQueryData(queryKey) === null;
  const {
    data: statistics,
    isError,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => readStatistics(database, period, readDisplayTime(platform)),
    placeholderData: keepPreviousData,
    // An empty tab follows changes while hidden, so that it never opens on a stale empty state.
    subscribed: useIsFocused() || isEmpty,
  });
  const header = <ScreenHeader title={text.title} />;

  if (isError || !statistics) {
    return (
      <ScreenContainer presentation="tab" header={header}>
        {isError && <ErrorState {...text.loadFailed} onRetry={refetch} />}
        {!isError && statistics === null && (
          <EmptyState
            icon="tabStatistics"
            title={text.empty.title}
            message={text.empty.message}
            action={{
              label: text.empty.action,
              onPress: () => navigation.navigate('Tabs', {screen: 'Active'}),
            }}
          />
        )}
      </ScreenContainer>
    );
  }

  return (
    <ScrollScreen presentation="tab" header={header}>
      <ChipGroup
        label={text.periodLabel}
        options={periodOptions}
        value={period}
        onChange={setPeriod}
      />
      <CompletionRate counts={statistics.period} />
      <DailyBarChart days={statistics.days} />
      <OnTimeSplit counts={statistics.period} />
      <GraceSettingLink counts={statistics.period} />
      <WeeklyTrendChart weeks={statistics.weeks} />
    </ScrollScreen>
  );
}
