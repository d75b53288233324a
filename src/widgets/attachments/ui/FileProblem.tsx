import {StyleSheet, View} from 'react-native';
import {strings} from '../../../shared/locale';
import {sizes, spacing} from '../../../shared/theme';
import {AppIcon, AppText} from '../../../shared/ui';
import type {AttachmentFile} from '../model/useAttachmentFiles';

export function getProblemMessage({problem, kind}: AttachmentFile): string {
  const {problems} = strings.attachments;
  if (problem === 'missing') return problems.missing;
  return kind === 'image' ? problems.image : problems.media;
}

/** Replaces a thumbnail or a player. */
export function FileProblem({file}: {file: AttachmentFile}) {
  return (
    <View accessible aria-live="polite" style={styles.problem}>
      <View style={styles.icon}>
        <AppIcon name="fileError" size={32} color="danger" />
      </View>
      <View style={styles.texts}>
        <AppText variant="chip" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </AppText>
        <AppText variant="metadata" color="danger">
          {getProblemMessage(file)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  icon: {width: sizes.touchTarget, alignItems: 'center'},
  texts: {flex: 1, gap: 2},
});
