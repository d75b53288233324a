import type {AttachmentKind} from '../../../entities/attachment';
import type {PickedFile} from '../../../shared/platform';

export interface MediaType {
  kind: AttachmentKind;
  mimeType: string;
  /** iOS plays a file only when its path has an extension. */
  extension: string;
}

/** The first MIME type of each extension is the standard one. */
const MIME_TYPES_BY_EXTENSION: Record<string, [string, ...string[]]> = {
  jpg: ['image/jpeg', 'image/jpg'],
  jpeg: ['image/jpeg'],
  png: ['image/png'],
  gif: ['image/gif'],
  webp: ['image/webp'],
  heic: ['image/heic'],
  heif: ['image/heif'],
  avif: ['image/avif'],
  bmp: ['image/bmp'],
  tiff: ['image/tiff'],
  m4a: ['audio/mp4', 'audio/x-m4a', 'audio/m4a'],
  mp3: ['audio/mpeg', 'audio/mp3'],
  aac: ['audio/aac', 'audio/x-aac', 'audio/aac-adts'],
  wav: ['audio/wav', 'audio/x-wav', 'audio/vnd.wave'],
  ogg: ['audio/ogg', 'application/ogg'],
  opus: ['audio/opus'],
  flac: ['audio/flac', 'audio/x-flac'],
  aiff: ['audio/aiff', 'audio/x-aiff'],
  caf: ['audio/x-caf'],
  amr: ['audio/amr'],
  mp4: ['video/mp4'],
  m4v: ['video/x-m4v'],
  mov: ['video/quicktime'],
  webm: ['video/webm'],
  mkv: ['video/x-matroska'],
  '3gp': ['video/3gpp'],
};

const DEFAULT_EXTENSIONS = {image: 'jpg', audio: 'm4a', video: 'mp4'};
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

function getKind(mimeType: string): AttachmentKind | undefined {
  return (['image', 'audio', 'video'] as const).find(kind => mimeType.startsWith(`${kind}/`));
}

/**
 * Identifies a file by its MIME type, else by its extension, else as `expectedKind` when the picker
 * reported no type. Returns null for any other file. The extension is always one of our constants.
 */
export function detectMediaType(file: PickedFile, expectedKind: AttachmentKind): MediaType | null {
  const reportedType = file.mimeType?.split(';')[0]?.trim().toLowerCase() || UNKNOWN_MIME_TYPE;
  const lowerCaseName = file.fileName?.toLowerCase() ?? '';
  const knownTypes = Object.entries(MIME_TYPES_BY_EXTENSION);
  const [knownExtension, knownMimeTypes] =
    knownTypes.find(([, mimeTypes]) => mimeTypes.includes(reportedType)) ??
    knownTypes.find(([extension]) => lowerCaseName.endsWith(`.${extension}`)) ??
    [];

  const mimeType = getKind(reportedType) ? reportedType : (knownMimeTypes?.[0] ?? reportedType);
  const kind = mimeType === UNKNOWN_MIME_TYPE ? expectedKind : getKind(mimeType);
  if (!kind) return null;
  return {kind, mimeType, extension: knownExtension ?? DEFAULT_EXTENSIONS[kind]};
}
