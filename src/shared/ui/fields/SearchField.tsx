import {strings} from '../../locale';
import {useIsTextLarge} from '../../theme';
import {AppIconButton} from '../controls/AppIconButton';
import {AppIcon} from '../icon/AppIcon';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const placeholder = useIsTextLarge() ? strings.common.search : props.label;
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<AppIcon name="search" size={20} />}
      trailing={
        props.value !== '' && (
          <AppIconButton
            icon="close"
            iconSize={20}
            label={strings.common.clear(strings.common.search)}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
