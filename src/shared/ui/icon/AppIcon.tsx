import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAppTheme, type ThemeColors} from '../../theme';
import iconPaths from './iconPaths.json';

/** To add an icon, list it in iconNames.json and run `npm run icons`. */
export type IconName = keyof typeof iconPaths;

export interface AppIconProps {
  name: IconName;
  /** Icons of the streamline-pixel set blur below 24. */
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the parent supplies the accessible name. */
export const AppIcon = memo(function AppIconView({
  name,
  size = 24,
  color = 'foreground',
}: AppIconProps) {
  const {colors} = useAppTheme();
  const {gridSize, paths} = iconPaths[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        {paths.map(path => (
          <Path key={path} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
});
