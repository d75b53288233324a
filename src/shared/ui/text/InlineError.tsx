import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppButton, type AppButtonProps} from '../controls/AppButton';
import {InlineIcon} from '../icon/InlineIcon';
import {AppText} from './AppText';

interface InlineErrorProps {
  message: string;
  /** The next step, as a link under the message. */
  action?: Pick<AppButtonProps, 'label' | 'onPress'>;
}

export function InlineError({message, action}: InlineErrorProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <>
      <View accessible role="alert" style={styles.error}>
        <InlineIcon name="alert" size={18} color="danger" />
        <AppText variant="secondary" color="danger" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} variant="link" style={styles.action} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6, paddingTop: spacing.sm},
  message: {flex: 1},
  action: {alignSelf: 'flex-start'},
});
