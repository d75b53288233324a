import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useLastBackupTime} from '../../../entities/data-transfer';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {
  AppButton,
  AppText,
  EmptyState,
  ErrorState,
  OptionRow,
  ScreenContainer,
  ScrollScreen,
  SectionHeading,
} from '../../../shared/ui';
import {DataSummaryRows, isDataEmpty, useDataSummary} from '../../../widgets/transfer-screen';

interface BackupOverviewProps {
  header: ReactNode;
  onBackUp: () => void;
  onExport: () => void;
}

const text = strings.backup;

export function BackupOverview({header, onBackUp, onExport}: BackupOverviewProps) {
  const navigation = useNavigation();
  const {formatter} = useDisplayTime();
  const {data: summary, isError, refetch} = useDataSummary();
  const lastBackupTime = useLastBackupTime();

  if (!summary || isDataEmpty(summary)) {
    return (
      <ScreenContainer header={header}>
        {summary && (
          <EmptyState
            icon="backup"
            {...text.empty}
            action={{
              label: strings.settings.restore,
              onPress: () => navigation.navigate('Restore'),
            }}
          />
        )}
        {!summary && isError && <ErrorState {...text.loadFailed} onRetry={refetch} />}
      </ScreenContainer>
    );
  }

  return (
    <ScrollScreen header={header} footer={<AppButton label={text.start} onPress={onBackUp} />}>
      <AppText variant="secondary" color="textSecondary">
        {text.intro}
      </AppText>

      <SectionHeading title={text.lastBackup} />
      {lastBackupTime !== undefined && (
        <AppText variant="detailTitle">
          {lastBackupTime === null ? text.never : formatter.formatTimestamp(lastBackupTime)}
        </AppText>
      )}

      <SectionHeading title={text.contentsHeading} />
      <DataSummaryRows summary={summary} />
      <AppText variant="metadata" color="textSecondary" style={styles.note}>
        {text.privacy}
      </AppText>

      <SectionHeading title={strings.calendar.exportHeading} />
      <OptionRow
        icon="calendar"
        title={strings.calendar.exportRow}
        subtitle={strings.calendar.exportHint}
        hasChevron
        onPress={onExport}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({note: {paddingVertical: spacing.xs}});
