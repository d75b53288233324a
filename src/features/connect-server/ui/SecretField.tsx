import {useState, type ComponentProps} from 'react';
import {AppIconButton, TextField} from '../../../shared/ui';

interface SecretFieldProps extends ComponentProps<typeof TextField> {
  showLabel: string;
  hideLabel: string;
}

export function SecretField({showLabel, hideLabel, ...fieldProps}: SecretFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <AppIconButton
          icon={isRevealed ? 'eyeOff' : 'eye'}
          label={isRevealed ? hideLabel : showLabel}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
