const NO_BREAK_SPACE = '\u00a0';
const UNITS = [
  {name: 'GB', byteCount: 1_000_000_000},
  {name: 'MB', byteCount: 1_000_000},
];

/** Uses decimal units. It rounds up, so that a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  const unit = UNITS.find(({byteCount}) => sizeBytes >= byteCount);
  if (!unit) return `${Math.ceil(sizeBytes / 1000)}${NO_BREAK_SPACE}KB`;
  return `${Math.ceil((sizeBytes * 10) / unit.byteCount) / 10}${NO_BREAK_SPACE}${unit.name}`;
}
