import type {ReactNode} from 'react';
import {View} from 'react-native';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppIconButton} from '../../../shared/ui';

interface AttachmentRowProps {
  fileName: string;
  onRemove: () => void;
  children: ReactNode;
}

export function AttachmentRow({fileName, onRemove, children}: AttachmentRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <AppIconButton
        icon="close"
        iconSize={20}
        label={strings.common.remove(fileName)}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingStart: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.fillSubtle,
  },
  content: {flex: 1},
}));
