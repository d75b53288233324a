import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_ATTACHMENT_COUNT, type DraftAttachment} from '../../../entities/attachment';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {ConfirmDialog, SectionHeading} from '../../../shared/ui';
import {useAttachmentFiles, type AttachmentFile} from '../model/useAttachmentFiles';
import type {PlayerProps} from '../model/usePlayback';
import {usePlayingAttachmentId} from '../model/usePlayingAttachmentId';
import {AttachmentRow} from './AttachmentRow';
import {AttachmentViewer} from './AttachmentViewer';
import {FileProblem} from './FileProblem';
import {AudioPlayer} from './Players';
import {ThumbnailGrid} from './ThumbnailGrid';

interface AttachmentGalleryProps {
  attachments: readonly DraftAttachment[];
  /** Called once the user has confirmed. */
  onRemove: (attachment: DraftAttachment) => void;
}

/** Thumbnails for images and videos, then a row for each audio file and each unusable file. */
export function AttachmentGallery({attachments, onRemove}: AttachmentGalleryProps) {
  const {files, markUnreadable} = useAttachmentFiles(attachments);
  const [playingId, setPlayingId] = usePlayingAttachmentId();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [fileToRemove, setFileToRemove] = useState<AttachmentFile | null>(null);

  const thumbnailFiles = files.filter(file => file.kind !== 'audio' && !file.problem);
  const rowFiles = files.filter(file => !thumbnailFiles.includes(file));
  const viewedFile = files.find(file => file.id === viewedId);

  const getPlayerProps = (file: AttachmentFile): PlayerProps => ({
    file,
    isPlaying: file.id === playingId,
    onPlayingChange: isPlaying => setPlayingId(isPlaying ? file.id : null),
    onError: () => markUnreadable(file.id),
  });

  function openViewer(file: AttachmentFile) {
    setViewedId(file.id);
    if (file.kind === 'video') setPlayingId(file.id);
  }

  return (
    <>
      <SectionHeading
        title={strings.attachments.heading}
        count={strings.attachments.count(attachments.length, MAX_ATTACHMENT_COUNT)}
      />
      <View style={styles.files}>
        <ThumbnailGrid
          files={thumbnailFiles}
          onOpen={openViewer}
          onRemove={setFileToRemove}
          onError={file => markUnreadable(file.id)}
        />
        {rowFiles.map(file => (
          <AttachmentRow
            key={file.id}
            fileName={file.fileName}
            onRemove={() => setFileToRemove(file)}
          >
            {file.problem ? <FileProblem file={file} /> : <AudioPlayer {...getPlayerProps(file)} />}
          </AttachmentRow>
        ))}
      </View>
      {viewedFile && (
        <AttachmentViewer
          {...getPlayerProps(viewedFile)}
          files={files.filter(file => file === viewedFile || thumbnailFiles.includes(file))}
          onOpenFile={openViewer}
          onClose={() => setViewedId(null)}
        />
      )}
      {fileToRemove && (
        <ConfirmDialog
          isVisible
          isDanger
          title={strings.attachments.removal.title}
          message={strings.attachments.removal.message(fileToRemove.fileName)}
          confirmLabel={strings.attachments.removal.confirm}
          onCancel={() => setFileToRemove(null)}
          onConfirm={() => {
            setFileToRemove(null);
            onRemove(fileToRemove);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  files: {gap: spacing.sm},
});
