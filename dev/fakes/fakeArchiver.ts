import {gzipSync, unzipSync, zipSync} from 'fflate';
import type {ArchiveOptions, Archiver} from '../../src/shared/platform';
import type {FakeFileStore} from './fakeFileStore';

interface ZipEntry {
  path: string;
  sizeBytes: number;
  checksum: number;
  isSymbolicLink: boolean;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const UNIX_SYMBOLIC_LINK_TYPE = 0xa;

const createDataView = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Reads the central directory, since fflate exposes neither checksums nor file types. */
function readEntries(archive: Uint8Array): ZipEntry[] {
  const view = createDataView(archive);
  let endOffset = archive.length - END_RECORD_LENGTH;
  while (endOffset >= 0 && view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw new Error('Not a ZIP file: the end record is missing');

  let offset = view.getUint32(endOffset + 16, true);
  return Array.from({length: view.getUint16(endOffset + 10, true)}, () => {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
      throw new Error(`Damaged ZIP file: no entry at offset=${offset}`);
    }
    const pathStart = offset + ENTRY_HEADER_LENGTH;
    const pathEnd = pathStart + view.getUint16(offset + 28, true);
    const entry = {
      path: new TextDecoder().decode(archive.subarray(pathStart, pathEnd)),
      sizeBytes: view.getUint32(offset + 24, true),
      checksum: view.getUint32(offset + 16, true),
      isSymbolicLink: Math.floor(view.getUint8(offset + 41) / 16) === UNIX_SYMBOLIC_LINK_TYPE,
    };
    offset = pathEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    return entry;
  });
}

/** fflate exports no CRC-32 function, but a gzip trailer starts with that checksum. */
function computeChecksum(bytes: Uint8Array): number {
  const gzipBytes = gzipSync(bytes, {level: 0});
  return createDataView(gzipBytes).getUint32(gzipBytes.length - 8, true);
}

function normalizeEntryPath(entryPath: string): string {
  const segments: string[] = [];
  for (const segment of entryPath.split('/')) {
    if (segment === '' || segment === '.') continue;
    if (segment !== '..') segments.push(segment);
    else if (segments.pop() === undefined) {
      throw new Error(`Found Zip Path Traversal Vulnerability with entryPath=${entryPath}`);
    }
  }
  return segments.join('/');
}

function reportProgress(fraction: number, {onProgress, signal}: ArchiveOptions) {
  onProgress?.(fraction);
  if (signal?.aborted) throw new Error('The archive operation was aborted');
}

/** Like react-native-zip-archive, it rejects damage and path traversal, and skips symbolic links. */
export function createFakeArchiver(fileStore: FakeFileStore): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, options = {}) {
      reportProgress(0, options);
      const entries = fileStore
        .listPaths(sourceDirectory)
        .map(path => [path.slice(sourceDirectory.length + 1), fileStore.readBytes(path)] as const);
      await fileStore.writeBytes(archivePath, zipSync(Object.fromEntries(entries), {level: 1}));
      reportProgress(1, options);
    },
    listEntries: async archivePath =>
      readEntries(fileStore.readBytes(archivePath)).map(({path, sizeBytes}) => ({path, sizeBytes})),
    async extractArchive(archivePath, outputDirectory, options = {}) {
      reportProgress(0, options);
      const archive = fileStore.readBytes(archivePath);
      const isSelected = (path: string) => options.entryPaths?.includes(path) ?? true;
      const entries = readEntries(archive).filter(({path}) => isSelected(path));
      const contentByPath = unzipSync(archive, {filter: ({name}) => isSelected(name)});
      for (const [index, {path, checksum, isSymbolicLink}] of entries.entries()) {
        const outputPath = `${outputDirectory}/${normalizeEntryPath(path)}`;
        const content = contentByPath[path];
        if (!content || computeChecksum(content) !== checksum) {
          throw new Error(`Damaged ZIP file: checksum mismatch, path=${path}`);
        }
        if (!isSymbolicLink && !path.endsWith('/')) await fileStore.writeBytes(outputPath, content);
        reportProgress((index + 1) / entries.length, options);
      }
    },
  };
}
