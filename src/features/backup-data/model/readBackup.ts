import {z} from 'zod';
import type {Attachment} from '../../../entities/attachment';
import {
  assertFreeSpace,
  DATABASE_SIZE_FACTOR,
  reportProgress,
  TransferRefusalError,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {sumBytes} from '../../../shared/lib';
import type {AppPlatform, ExtractOptions, FileStore, StoragePath} from '../../../shared/platform';
import {assertInsideArchive, resolveEntryPath} from '../lib/archivePaths';
import {assertWithinLimits} from '../lib/backupLimits';
import {getServerIdentity} from '../lib/serverLink';
import {
  attachmentSchema,
  BACKUP_FORMAT_VERSION,
  completionSchema,
  getPagePath,
  MANIFEST_FILE_NAME,
  MANIFEST_PAGE_DIRECTORY,
  manifestSchema,
  manifestVersionSchema,
  reminderSchema,
  type BackupContent,
  type BackupRows,
  type Manifest,
  type SectionName,
} from './backupFormat';

/** With less free space than this, a failed extraction is the disk's fault and not the file's. */
const MIN_FREE_BYTES = 1_000_000;

interface BackupArchive {
  path: StoragePath;
  entries: {path: string; sizeBytes: number}[];
}

function createDamageError(cause: unknown): TransferRefusalError {
  return new TransferRefusalError({reason: 'damagedBackup'}, cause);
}

/** Returns the outermost manifest. It is in a directory when the backup was zipped again. */
function findManifestEntry({entries}: BackupArchive) {
  const [manifestEntry] = entries
    .filter(({path}) => path.split('/').at(-1) === MANIFEST_FILE_NAME)
    .sort((first, second) => first.path.length - second.path.length);
  if (!manifestEntry) throw new TransferRefusalError({reason: 'foreignArchive'});
  return manifestEntry;
}

async function extractEntries(
  {archiver, fileStore}: AppPlatform,
  archive: BackupArchive,
  outputDirectory: StoragePath,
  options: ExtractOptions,
): Promise<void> {
  try {
    await archiver.extractArchive(archive.path, outputDirectory, options);
  } catch (error) {
    if (options.signal?.aborted) throw error;
    await assertFreeSpace(fileStore, MIN_FREE_BYTES);
    throw createDamageError(error);
  }
}

async function readJson<Value>(fileStore: FileStore, path: StoragePath, schema: z.ZodType<Value>) {
  try {
    return schema.parse(JSON.parse(await fileStore.readText(path)));
  } catch (error) {
    throw createDamageError(error);
  }
}

async function readManifest(fileStore: FileStore, path: StoragePath): Promise<Manifest> {
  const {formatVersion} = await readJson(fileStore, path, manifestVersionSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION)
    throw new TransferRefusalError({reason: 'newerBackup'});
  return readJson(fileStore, path, manifestSchema);
}

function assertDistinct(name: string, values: string[]): void {
  if (new Set(values).size !== values.length) throw createDamageError(`Duplicate ${name}`);
}

async function readRows(
  fileStore: FileStore,
  rootDirectory: StoragePath,
  manifest: Manifest,
  options: TransferOptions,
): Promise<BackupRows> {
  const {reminders, completions, attachments} = manifest;
  const totalPageCount = reminders.pageCount + completions.pageCount + attachments.pageCount;
  let readPageCount = 0;

  async function readSection<Row extends {id: string}>(name: SectionName, schema: z.ZodType<Row>) {
    const pages: Row[][] = [];
    for (let pageNumber = 1; pageNumber <= manifest[name].pageCount; pageNumber += 1) {
      reportProgress(options, 'checkingFile', readPageCount / totalPageCount);
      const path = `${rootDirectory}/${getPagePath(name, pageNumber)}`;
      pages.push(await readJson(fileStore, path, z.array(schema)));
      readPageCount += 1;
    }
    const rows = pages.flat();
    if (rows.length !== manifest[name].rowCount) {
      throw createDamageError(`Section ${name} has rowCount=${rows.length}`);
    }
    assertDistinct(
      `id in ${name}`,
      rows.map(({id}) => id),
    );
    return rows;
  }

  return {
    reminders: await readSection('reminders', reminderSchema),
    completions: await readSection('completions', completionSchema),
    attachments: await readSection('attachments', attachmentSchema),
  };
}

/** Returns the attachments with the paths of their extracted files. */
async function resolveAttachments(
  fileStore: FileStore,
  rootDirectory: StoragePath,
  {reminders, attachments}: BackupRows,
): Promise<Attachment[]> {
  const reminderIds = new Set(reminders.map(({id}) => id));
  const resolvedAttachments = attachments.map(attachment => ({
    ...attachment,
    localUri: resolveEntryPath(rootDirectory, attachment.localUri),
  }));
  assertDistinct(
    'attachment path',
    resolvedAttachments.map(({localUri}) => localUri),
  );
  for (const {id, reminderId, localUri, sizeBytes} of resolvedAttachments) {
    if (!reminderIds.has(reminderId) || (await fileStore.getFileSize(localUri)) !== sizeBytes) {
      throw createDamageError(`Attachment id=${id} lacks its reminder or its file`);
    }
  }
  return resolvedAttachments;
}

/**
 * Extracts `archive` into `outputDirectory` and validates all of it. Checks that need only the
 * entry list or the manifest's header come first. Rejects with TransferRefusalError.
 */
export async function readBackup(
  platform: AppPlatform,
  archive: BackupArchive,
  outputDirectory: StoragePath,
  options: TransferOptions = {},
): Promise<BackupContent> {
  const {fileStore} = platform;
  const {signal, onProgress} = options;
  archive.entries.forEach(({path}) => assertInsideArchive(path));
  const manifestEntry = findManifestEntry(archive);
  const rootPrefix = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
  const rootDirectory = resolveEntryPath(outputDirectory, rootPrefix);
  assertWithinLimits({manifestBytes: manifestEntry.sizeBytes});

  await extractEntries(platform, archive, outputDirectory, {
    signal,
    entryPaths: [manifestEntry.path],
  });
  const manifest = await readManifest(fileStore, `${rootDirectory}/${MANIFEST_FILE_NAME}`);
  const pagePrefix = `${rootPrefix}${MANIFEST_PAGE_DIRECTORY}/`;
  const manifestBytes = sumBytes(archive.entries.filter(({path}) => path.startsWith(pagePrefix)));
  assertWithinLimits({
    reminderCount: manifest.reminders.rowCount,
    completionCount: manifest.completions.rowCount,
    manifestBytes,
  });
  await assertFreeSpace(
    fileStore,
    sumBytes(archive.entries) + manifestBytes * DATABASE_SIZE_FACTOR,
  );

  await extractEntries(platform, archive, outputDirectory, {
    signal,
    onProgress: fraction => onProgress?.({stage: 'readingFile', fraction}),
  });
  const rows = await readRows(fileStore, rootDirectory, manifest, options);
  assertDistinct(
    'server task',
    rows.reminders.flatMap(row => getServerIdentity(row) ?? []),
  );
  const attachments = await resolveAttachments(fileStore, rootDirectory, rows);
  return {...rows, attachments, createdAt: manifest.createdAt, settings: manifest.settings};
}
