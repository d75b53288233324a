export function sumBytes(files: readonly {sizeBytes: number}[]): number {
  return files.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}
