import {Text, type TextProps} from 'react-native';
import {textStyles, useAppTheme, type TextStyleName} from '../../theme';

export type TextColor = 'foreground' | 'textSecondary' | 'danger' | 'background';

export interface StyledTextProps extends TextProps {
  variant?: TextStyleName;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: StyledTextProps) {
  const {colors} = useAppTheme();
  return <Text {...props} style={[textStyles[variant], {color: colors[color]}, style]} />;
}
