import {useNavigation} from '@react-navigation/native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {Banner} from '../../../shared/ui';

const text = strings.sync;

export function SignInBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation();
  const {needsSignIn, pendingCount} = useSyncStatus();
  if (!needsSignIn) return null;
  return (
    <Banner
      icon="key"
      title={text.signInPrompt.title}
      message={text.signInPrompt.message(pendingCount)}
      actions={[{label: text.signInAgain, onPress: () => navigation.navigate('ServerConnection')}]}
      style={style}
    />
  );
}
