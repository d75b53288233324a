import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  EmptyState,
  ScreenContainer,
  useHaptics,
  type AppButtonProps,
} from '../../../shared/ui';

interface TransferResultScreenProps {
  header: ReactNode;
  title: string;
  message: string;
  action: Pick<AppButtonProps, 'label' | 'onPress'>;
}

export function TransferResultScreen({header, action, ...content}: TransferResultScreenProps) {
  const triggerHaptic = useHaptics();
  useEffect(() => triggerHaptic('success'), [triggerHaptic]);
  return (
    <ScreenContainer header={header} footer={<AppButton {...action} />}>
      <View collapsable={false} role="status" aria-live="polite" style={styles.container}>
        <EmptyState icon="tabHistory" {...content} />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
