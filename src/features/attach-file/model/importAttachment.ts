import {
  ATTACHMENT_DIRECTORY,
  deleteAttachmentFiles,
  MAX_ATTACHMENT_BYTES,
  type AttachmentKind,
  type DraftAttachment,
} from '../../../entities/attachment';
import {strings} from '../../../shared/locale';
import {createUuid, logError} from '../../../shared/lib';
import type {AppPlatform, FileStore, PickedFile, StoragePath} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {toLocalDateTime, type TimeContext} from '../../../shared/time';
import {detectMediaType, type MediaType} from '../lib/mediaTypes';

export type AttachmentSource = AttachmentKind | 'library' | 'camera';

export class AttachmentImportError extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'unsupportedType' | 'emptyFile' | 'diskFull' | 'copyFailed',
    readonly fileName: string,
    readonly sizeBytes = 0,
  ) {
    super(`Attachment import failed: reason=${reason}, sizeBytes=${sizeBytes}`);
  }
}

/** The photo picker names its temporary files with a UUID. */
const GENERATED_NAME_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
/** A failed copy that leaves less than this counts as a full disk. */
const LOW_DISK_BYTES = 1_000_000;

/** Resolves to null when the user cancels. */
export function pickAttachmentFile(
  {filePicker, photoPicker}: AppPlatform,
  source: AttachmentSource,
): Promise<PickedFile | null> {
  if (source === 'library') return photoPicker.pickFromLibrary();
  if (source === 'camera') return photoPicker.capturePhoto();
  return filePicker.pickFile(source);
}

function getDisplayName(file: PickedFile, type: MediaType, {now, timeZone}: TimeContext): string {
  if (file.fileName && !GENERATED_NAME_PATTERN.test(file.fileName)) return file.fileName;
  const {date, time} = toLocalDateTime(now, timeZone);
  const kindName = strings.attachments.defaultNames[type.kind];
  return `${kindName} ${date} ${time.replace(':', '.')}.${type.extension}`;
}

function assertWithinLimit(fileName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AttachmentImportError('tooLarge', fileName, sizeBytes);
  }
}

/** Returns the size of the copy, since a picker's size can be absent or wrong. */
async function copyPickedFile(
  fileStore: FileStore,
  {uri, fileName}: {uri: string; fileName: string},
  destinationPath: StoragePath,
): Promise<number> {
  try {
    await fileStore.importFile(uri, destinationPath);
    return (await fileStore.getFileSize(destinationPath)) ?? 0;
  } catch (error) {
    logError('importFile', error);
    const isDiskFull = (await fileStore.getFreeBytes()) < LOW_DISK_BYTES;
    throw new AttachmentImportError(isDiskFull ? 'diskFull' : 'copyFailed', fileName);
  }
}

/** Copies a picked file into private storage. On AttachmentImportError no copy remains. */
export async function importAttachment(
  services: AppServices,
  file: PickedFile,
  source: AttachmentSource,
): Promise<DraftAttachment> {
  const {fileStore} = services.platform;
  const context = services.getTimeContext();
  const expectedKind = source === 'library' || source === 'camera' ? 'image' : source;
  const type = detectMediaType(file, expectedKind);
  if (!type) {
    const fileName = file.fileName ?? strings.attachments.defaultNames[expectedKind];
    throw new AttachmentImportError('unsupportedType', fileName);
  }

  const fileName = getDisplayName(file, type, context);
  const reportedBytes = file.sizeBytes ?? 0;
  assertWithinLimit(fileName, reportedBytes);
  if (reportedBytes > (await fileStore.getFreeBytes())) {
    throw new AttachmentImportError('diskFull', fileName);
  }

  const id = createUuid();
  const localUri = `${ATTACHMENT_DIRECTORY}/${id}.${type.extension}`;
  try {
    const sizeBytes = await copyPickedFile(fileStore, {uri: file.uri, fileName}, localUri);
    if (sizeBytes === 0) throw new AttachmentImportError('emptyFile', fileName);
    assertWithinLimit(fileName, sizeBytes);
    const {kind, mimeType} = type;
    return {id, kind, localUri, fileName, mimeType, sizeBytes, createdAt: context.now};
  } catch (error) {
    await deleteAttachmentFiles(fileStore, [{localUri}]);
    throw error;
  }
}
