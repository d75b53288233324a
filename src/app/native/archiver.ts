import {BEST_SPEED, listContents, subscribe, unzip, zip} from 'react-native-zip-archive';
import type {ArchiveOptions, Archiver} from '../../shared/platform';
import {createDirectory, prepareDestination, resolveAbsolutePath} from './storagePaths';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ArchiveOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({progress}) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  async createArchive(sourceDirectory, archivePath, {onProgress, signal} = {}) {
    const source = resolveAbsolutePath(sourceDirectory);
    const target = await prepareDestination(archivePath);
    // Photos, audio and video are already compressed, so a higher level only costs time.
    const options = {compressionLevel: BEST_SPEED, signal};
    await runWithProgress(() => zip(source, target, options), onProgress);
  },

  async listEntries(archivePath) {
    const entries = await listContents(resolveAbsolutePath(archivePath));
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({path: entry.path, sizeBytes: entry.size}));
  },

  async extractArchive(archivePath, outputDirectory, {onProgress, signal, entryPaths} = {}) {
    const source = resolveAbsolutePath(archivePath);
    const target = resolveAbsolutePath(outputDirectory);
    await createDirectory(target);
    await runWithProgress(() => unzip(source, target, {signal, entries: entryPaths}), onProgress);
  },
};
