import {StyleSheet, View} from 'react-native';
import type {TransferProgress} from '../../../entities/data-transfer';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppButton, AppText, BlockProgressBar, ScreenHeader, ScrollScreen} from '../../../shared/ui';

interface TransferProgressScreenProps {
  title: string;
  progress: TransferProgress;
  isCancelling: boolean;
  onCancel: () => void;
}

export function TransferProgressScreen({
  title,
  progress,
  isCancelling,
  onCancel,
}: TransferProgressScreenProps) {
  const stageLabel = strings.backup.stages[progress.stage];
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} onBack={onCancel} />}
      footer={
        <AppButton
          variant="outline"
          label={strings.common.cancel}
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
    >
      <View style={styles.content}>
        <AppText variant="figure">{`${Math.floor(progress.fraction * 100)}%`}</AppText>
        <AppText variant="heading" accessibilityLiveRegion="polite">
          {stageLabel}
        </AppText>
        <BlockProgressBar label={stageLabel} progress={progress.fraction} />
        <AppText variant="secondary" color="textSecondary">
          {strings.backup.keepOpen}
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.md},
});
