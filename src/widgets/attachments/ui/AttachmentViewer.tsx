import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppIconButton, AppText, EmptyState, OverlayModal} from '../../../shared/ui';
import type {AttachmentFile} from '../model/useAttachmentFiles';
import type {PlayerProps} from '../model/usePlayback';
import {getProblemMessage} from './FileProblem';
import {VideoPlayer} from './Players';
import {ZoomableImage} from './ZoomableImage';

interface AttachmentViewerProps extends PlayerProps {
  /** The images and videos that the arrows step through. `file` is one of them. */
  files: AttachmentFile[];
  onOpenFile: (file: AttachmentFile) => void;
  onClose: () => void;
}

/** Shows one image or video on the whole screen. */
export function AttachmentViewer({files, onOpenFile, onClose, ...props}: AttachmentViewerProps) {
  const {file} = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const index = files.indexOf(file);
  const openFileAt = (offset: number) => onOpenFile(files.at((index + offset) % files.length)!);

  return (
    <OverlayModal aria-label={file.fileName} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, padding]}>
        <View style={styles.header}>
          <AppIconButton icon="close" label={strings.common.close} onPress={onClose} />
          {files.length > 1 && (
            <View style={styles.pager}>
              <AppIconButton
                icon="chevronLeft"
                label={strings.attachments.viewer.previous}
                onPress={() => openFileAt(-1)}
              />
              <AppText variant="secondary" color="textSecondary" accessibilityLiveRegion="polite">
                {strings.attachments.count(index + 1, files.length)}
              </AppText>
              <AppIconButton
                icon="chevronRight"
                label={strings.attachments.viewer.next}
                onPress={() => openFileAt(1)}
              />
            </View>
          )}
        </View>
        <ViewerContent key={file.id} {...props} />
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

function ViewerContent(props: PlayerProps) {
  const {file, onError} = props;
  if (file.problem) {
    return <EmptyState icon="fileError" title={file.fileName} message={getProblemMessage(file)} />;
  }
  if (file.kind === 'image') return <ZoomableImage file={file} onError={onError} />;
  return <VideoPlayer {...props} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.background},
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  pager: {flexDirection: 'row', alignItems: 'center'},
}));
