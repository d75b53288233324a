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

const ICON_SIZE = 18;
const ICON_GAP = 6;

export function InlineError({message, action}: InlineErrorProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <>
      <View accessible role="alert" style={styles.error}>
        <InlineIcon name="alert" size={ICON_SIZE} color="danger" />
        <AppText variant="secondary" color="danger" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} variant="link" style={styles.action} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: ICON_GAP, paddingTop: spacing.sm},
  message: {flex: 1},
  action: {alignSelf: 'flex-start', marginStart: ICON_SIZE + ICON_GAP},
});
