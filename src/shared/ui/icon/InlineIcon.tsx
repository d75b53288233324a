import {useWindowDimensions} from 'react-native';
import {AppIcon, type AppIconProps} from './AppIcon';

/** An icon in a line of text. `size` follows the phone's text size. */
export function InlineIcon({size, ...props}: AppIconProps & {size: number}) {
  return <AppIcon {...props} size={Math.round(size * useWindowDimensions().fontScale)} />;
}
