import Highlighter from 'react-native-highlight-words';
import {createThemedStyles, textStyles, useAppTheme} from '../../theme';
import type {StyledTextProps} from './AppText';

interface HighlightedTextProps extends Omit<StyledTextProps, 'children'> {
  text: string;
  /** Literal substrings of `text`. Every occurrence is marked, in any letter case. */
  highlights: string[];
}

export function HighlightedText({
  text,
  highlights,
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: HighlightedTextProps) {
  const {colors} = useAppTheme();
  const styles = useStyles();
  return (
    <Highlighter
      {...props}
      autoEscape
      textToHighlight={text}
      searchWords={highlights}
      highlightStyle={styles.highlight}
      style={[textStyles[variant], {color: colors[color]}, style]}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  highlight: {backgroundColor: colors.foreground, color: colors.background},
}));
