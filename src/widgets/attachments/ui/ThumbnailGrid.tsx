import {Image, StyleSheet, View} from 'react-native';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {createThemedStyles, sizes, spacing} from '../../../shared/theme';
import {AppIcon, AppText, SpringPressable} from '../../../shared/ui';
import type {AttachmentFile} from '../model/useAttachmentFiles';

interface ThumbnailActions {
  onOpen: (file: AttachmentFile) => void;
  onRemove: (file: AttachmentFile) => void;
  onError: (file: AttachmentFile) => void;
}

interface ThumbnailProps extends ThumbnailActions {
  file: AttachmentFile;
  hasFrame: boolean;
}

/** Each frame holds one of the phone's few video decoders, and playback needs one more. */
const MAX_FRAME_COUNT = 3;

export function ThumbnailGrid({files, ...actions}: ThumbnailActions & {files: AttachmentFile[]}) {
  const styles = useStyles();
  if (files.length === 0) return null;
  const filesWithFrame = files.filter(file => file.kind === 'video').slice(0, MAX_FRAME_COUNT);
  return (
    <View style={styles.grid}>
      {files.map(file => (
        <Thumbnail
          key={file.id}
          file={file}
          hasFrame={filesWithFrame.includes(file)}
          {...actions}
        />
      ))}
    </View>
  );
}

function Thumbnail({file, hasFrame, onOpen, onRemove, onError}: ThumbnailProps) {
  const styles = useStyles();
  const isVideo = file.kind === 'video';
  const {player, viewer} = strings.attachments;

  return (
    <View style={styles.cell}>
      <SpringPressable
        aria-label={isVideo ? player.play(file.fileName) : viewer.view(file.fileName)}
        onPress={() => onOpen(file)}
        style={styles.tile}
      >
        {isVideo && <VideoTile file={file} hasFrame={hasFrame} />}
        {!isVideo && file.uri !== null && (
          <Image
            source={{uri: file.uri}}
            resizeMethod="resize"
            onError={() => onError(file)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </SpringPressable>
      <SpringPressable
        aria-label={strings.common.remove(file.fileName)}
        onPress={() => onRemove(file)}
        pressedScale={0.9}
        pressedStyle={null}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <AppIcon name="close" size={18} />
        </View>
      </SpringPressable>
    </View>
  );
}

function VideoTile({file, hasFrame}: Pick<ThumbnailProps, 'file' | 'hasFrame'>) {
  const styles = useStyles();
  const {VideoThumbnail} = useServices().platform;
  return (
    <View style={styles.video}>
      <AppText
        variant="caption"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {file.fileName}
      </AppText>
      {hasFrame && file.uri !== null && <VideoThumbnail uri={file.uri} />}
      <View style={styles.playBadge}>
        <AppIcon name="play" size={20} color="background" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '33.33%', aspectRatio: 1, padding: spacing.xs},
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.fillStrong,
  },
  video: {flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  playBadge: {padding: spacing.sm, borderRadius: 18, backgroundColor: colors.foreground},
  name: {position: 'absolute', bottom: 6, start: 6, end: 6, textAlign: 'center'},
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  removeBadge: {padding: 2, borderRadius: sizes.radiusSmall, backgroundColor: colors.background},
}));
