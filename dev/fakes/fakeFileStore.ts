import {strFromU8} from 'fflate';
import type {DirectoryEntry, FileStore, StoragePath} from '../../src/shared/platform';

export interface FakeFileStore extends FileStore {
  /** Returns the sorted paths of all files, or of those below `directory`. */
  listPaths(directory?: StoragePath): StoragePath[];
  readBytes(path: StoragePath): Uint8Array;
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  /** Registers a file outside private storage, and returns its URI for `importFile`. */
  addExternalFile(readContent: () => Promise<Uint8Array>): string;
  /** A write that exceeds `freeBytes` leaves a partial file and rejects. 0 is a full disk. */
  setFreeBytes(freeBytes: number): void;
}

interface FakeFileStoreOptions {
  initialFiles?: Iterable<[StoragePath, Uint8Array]>;
  /** Receives null for a deleted file. The operation awaits the result. */
  onChange?: (path: StoragePath, bytes: Uint8Array | null) => Promise<void>;
  createUri?: (path: StoragePath, bytes: Uint8Array | undefined) => string;
}

const DEFAULT_FREE_BYTES = 32_000_000_000;

function assertRelativePath(path: StoragePath) {
  if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`path=${path} must be a normalized relative path`);
  }
}

export function createFakeFileStore({
  initialFiles,
  onChange,
  createUri = path => `file:///private/${path}`,
}: FakeFileStoreOptions = {}): FakeFileStore {
  const files = new Map(initialFiles);
  const externalFiles = new Map<string, () => Promise<Uint8Array>>();
  let freeBytes = DEFAULT_FREE_BYTES;

  async function replaceFile(path: StoragePath, bytes: Uint8Array | null) {
    freeBytes += (files.get(path)?.length ?? 0) - (bytes?.length ?? 0);
    if (bytes) files.set(path, bytes);
    else files.delete(path);
    await onChange?.(path, bytes);
  }

  function listPaths(directory = '') {
    return [...files.keys()].filter(path => !directory || path.startsWith(`${directory}/`)).sort();
  }

  function readBytes(path: StoragePath) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: no such file, path=${path}`);
    return bytes;
  }

  async function writeBytes(path: StoragePath, bytes: Uint8Array) {
    assertRelativePath(path);
    const availableBytes = freeBytes + (files.get(path)?.length ?? 0);
    const isDiskFull = bytes.length > availableBytes;
    await replaceFile(path, isDiskFull ? bytes.slice(0, availableBytes) : bytes);
    if (isDiskFull) throw new Error(`ENOSPC: no space left on device, path=${path}`);
  }

  return {
    resolveUri: async path => createUri(path, files.get(path)),
    async importFile(sourceUri, destinationPath) {
      const readContent = externalFiles.get(sourceUri);
      if (!readContent) throw new Error(`ENOENT: no such file, sourceUri=${sourceUri}`);
      await writeBytes(destinationPath, await readContent());
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeBytes(destinationPath, readBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      assertRelativePath(destinationPath);
      await replaceFile(destinationPath, readBytes(sourcePath));
      await replaceFile(sourcePath, null);
    },
    async deletePath(path) {
      assertRelativePath(path);
      const paths = files.has(path) ? [path] : listPaths(path);
      await Promise.all(paths.map(filePath => replaceFile(filePath, null)));
    },
    getFileSize: async path => files.get(path)?.length ?? null,
    async listDirectory(directory) {
      const entries = new Map<string, DirectoryEntry>();
      for (const path of listPaths(directory)) {
        const [name = '', child] = path.slice(directory ? directory.length + 1 : 0).split('/');
        const isDirectory = child !== undefined;
        entries.set(name, {name, isDirectory, sizeBytes: isDirectory ? 0 : readBytes(path).length});
      }
      return [...entries.values()];
    },
    readText: async path => new TextDecoder('utf-8', {ignoreBOM: true}).decode(readBytes(path)),
    readByteString: async path => strFromU8(readBytes(path), true),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    async appendText(path, text) {
      const existingBytes = files.get(path) ?? new Uint8Array();
      const addedBytes = new TextEncoder().encode(text);
      const bytes = new Uint8Array(existingBytes.length + addedBytes.length);
      bytes.set(existingBytes);
      bytes.set(addedBytes, existingBytes.length);
      await writeBytes(path, bytes);
    },
    getFreeBytes: async () => freeBytes,

    listPaths,
    readBytes,
    writeBytes,
    addExternalFile(readContent) {
      const uri = `content://external/${externalFiles.size}`;
      externalFiles.set(uri, readContent);
      return uri;
    },
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
