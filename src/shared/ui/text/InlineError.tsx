import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppIcon} from '../icon/AppIcon';
import {AppText} from './AppText';

export function InlineError({message}: {message: string}) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert" style={styles.error}>
      <AppIcon name="alert" size={18} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6, paddingTop: spacing.sm},
  message: {flex: 1},
});
