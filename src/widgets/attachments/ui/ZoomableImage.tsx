import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppIconButton, AppText} from '../../../shared/ui';
import type {AttachmentFile} from '../model/useAttachmentFiles';
import {useZoomGesture} from '../model/useZoomGesture';

const ZOOM_STEP = 2;
/** Decodes at twice the view's size: sharp when zoomed, and bounded in memory. */
const ANDROID_DECODING_PROPS = {resizeMethod: 'resize', resizeMultiplier: 2} as const;

export function ZoomableImage({file, onError}: {file: AttachmentFile; onError: () => void}) {
  const {gesture, contentStyle, onLayout, zoomBy} = useZoomGesture();
  const {zoomIn, zoomOut} = strings.attachments.viewer;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
          <Animated.View style={[styles.fill, contentStyle]}>
            {file.uri !== null && (
              <Image
                accessible
                aria-label={file.fileName}
                source={{uri: file.uri}}
                resizeMode="contain"
                {...ANDROID_DECODING_PROPS}
                onError={onError}
                style={styles.fill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <View style={styles.fill}>
          <AppText variant="chip" numberOfLines={1} ellipsizeMode="middle">
            {file.fileName}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {strings.attachments.fileSize(file.sizeBytes)}
          </AppText>
        </View>
        <AppIconButton icon="minus" label={zoomOut} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <AppIconButton icon="plus" label={zoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
});
