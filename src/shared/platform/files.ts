/** A path relative to the app's private storage, with `/` separators. */
export type StoragePath = string;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileStore {
  /** Returns a URI that the image component and the media player can load. */
  resolveUri(path: StoragePath): Promise<string>;
  /** Copies a picked file into private storage, and removes the picker's temporary copy. */
  importFile(sourceUri: string, destinationPath: StoragePath): Promise<void>;
  copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Returns null when the file does not exist. */
  getFileSize(path: StoragePath): Promise<number | null>;
  /** Returns no entries when the directory does not exist. */
  listDirectory(path: StoragePath): Promise<DirectoryEntry[]>;
  /** Decodes UTF-8. An invalid sequence becomes U+FFFD, and a byte order mark stays. */
  readText(path: StoragePath): Promise<string>;
  /** Returns one character, from U+0000 to U+00FF, for each byte. */
  readByteString(path: StoragePath): Promise<string>;
  writeText(path: StoragePath, text: string): Promise<void>;
  appendText(path: StoragePath, text: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface PickedFile {
  /** Valid as the source of `FileStore.importFile`. */
  uri: string;
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

export type PickedFileKind = 'image' | 'audio' | 'video' | 'any';

/** Resolves to null when the user cancels. */
export interface FilePicker {
  pickFile(kind: PickedFileKind): Promise<PickedFile | null>;
}

export class CameraAccessError extends Error {
  constructor(readonly reason: 'denied' | 'unavailable') {
    super(`Camera access failed: reason=${reason}`);
  }
}

/** Both methods resolve to null when the user cancels. */
export interface PhotoPicker {
  /** Picks a photo or a video. */
  pickFromLibrary(): Promise<PickedFile | null>;
  /** Rejects with CameraAccessError when the camera cannot be used. */
  capturePhoto(): Promise<PickedFile | null>;
}

export interface SaveDialog {
  /** Lets the user save a copy of the file at `path`, under that file's name. */
  saveFile(path: StoragePath, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface ArchiveOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the operation. */
  signal?: AbortSignal;
}

export interface ExtractOptions extends ArchiveOptions {
  /** The entries to extract. Defaults to all. */
  entryPaths?: string[];
}

/** ZIP operations that stream outside JavaScript memory. */
export interface Archiver {
  /** Archives the content of `sourceDirectory`, without the directory's own name. */
  createArchive(
    sourceDirectory: StoragePath,
    archivePath: StoragePath,
    options?: ArchiveOptions,
  ): Promise<void>;
  /** Lists file entries without extracting them. Rejects when the file is not a readable ZIP. */
  listEntries(archivePath: StoragePath): Promise<{path: string; sizeBytes: number}[]>;
  /** Rejects on a damaged archive, or an entry whose path leaves `outputDirectory`. */
  extractArchive(
    archivePath: StoragePath,
    outputDirectory: StoragePath,
    options?: ExtractOptions,
  ): Promise<void>;
}
