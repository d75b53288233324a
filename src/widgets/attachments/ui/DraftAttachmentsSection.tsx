import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT} from '../../../entities/attachment';
import type {AttachmentSource, DraftAttachmentsState} from '../../../features/attach-file';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {
  ActionSheet,
  AppText,
  BusyIndicator,
  InlineError,
  OptionRow,
  type IconName,
} from '../../../shared/ui';
import {AttachmentGallery} from './AttachmentGallery';
import {LoadFailure} from './LoadFailure';

const MENU_ITEMS: {source: AttachmentSource; icon: IconName}[] = [
  {source: 'library', icon: 'photoLibrary'},
  {source: 'camera', icon: 'camera'},
  {source: 'image', icon: 'image'},
  {source: 'audio', icon: 'audio'},
  {source: 'video', icon: 'video'},
];

/** The editor's attachments. Its changes take effect when the reminder is saved. */
export function DraftAttachmentsSection({draft}: {draft: DraftAttachmentsState}) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const {menu, errors} = strings.attachments;
  const settingsAction = {label: errors.openSettings, onPress: () => void Linking.openSettings()};

  if (draft.savedQuery.isLoadingError) {
    return <LoadFailure onRetry={() => void draft.savedQuery.refetch()} />;
  }
  return (
    <>
      <AttachmentGallery attachments={draft.attachments} onRemove={draft.removeAttachment} />
      {draft.failure && (
        <InlineError
          message={draft.failure.message}
          action={draft.failure.needsPermission ? settingsAction : undefined}
        />
      )}
      <AddAttachmentRow draft={draft} onPress={() => setIsMenuVisible(true)} />
      <ActionSheet
        isVisible={isMenuVisible}
        title={menu.title}
        detail={menu.sizeLimit(MAX_ATTACHMENT_BYTES)}
        actions={MENU_ITEMS.map(({source, icon}) => ({
          label: menu[source],
          icon,
          onPress: () => void draft.addAttachment(source),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

function AddAttachmentRow({draft, onPress}: {draft: DraftAttachmentsState; onPress: () => void}) {
  if (draft.isImporting) {
    return (
      <View accessible role="status" aria-live="polite">
        <OptionRow
          icon="hourglass"
          title={strings.attachments.adding}
          trailing={<BusyIndicator />}
        />
      </View>
    );
  }
  if (draft.attachments.length >= MAX_ATTACHMENT_COUNT) {
    return (
      <AppText variant="secondary" color="textSecondary" style={styles.limit}>
        {strings.attachments.limitReached(MAX_ATTACHMENT_COUNT)}
      </AppText>
    );
  }
  return <OptionRow icon="attach" title={strings.attachments.add} onPress={onPress} />;
}

const styles = StyleSheet.create({
  limit: {paddingVertical: spacing.md},
});
