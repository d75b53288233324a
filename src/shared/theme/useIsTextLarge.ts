import {useWindowDimensions} from 'react-native';

/** Above it, texts that share a line no longer fit a phone's width. */
const MAX_INLINE_FONT_SCALE = 1.4;

/** Returns true where a layout should stack its texts and drop its decorative icons. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
