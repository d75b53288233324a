import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {strings} from '../../../shared/locale';
import {AppIconButton} from '../../../shared/ui';

export function CaptureBar() {
  const navigation = useNavigation();
  return (
    <AppIconButton
      icon="plus"
      variant="filled"
      label={strings.activeList.add}
      onPress={() => navigation.navigate('ReminderEditor', {})}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-end'}});
