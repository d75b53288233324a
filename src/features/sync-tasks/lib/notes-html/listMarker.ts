const MARKER_PATTERN = /^ *(?:-|(0|[1-9]\d{0,8})\.|\[([ x])\])(?: |$)/;

export interface ListMarker {
  /** The marker with its indentation and the space after it. */
  text: string;
  /** Equal for all the items of one list: the indentation and the kind of list. */
  style: string;
  /** Set for an item of a numbered list. */
  number: string | undefined;
  /** Set for an item of a checklist. */
  isChecked: boolean | undefined;
}

/** Reads the `- `, `1. ` or `[x] ` that starts `line`. */
export function parseListMarker(line: string): ListMarker | null {
  const match = MARKER_PATTERN.exec(line);
  if (!match) return null;
  const [text, number, checkMark] = match;
  return {
    text,
    style: text.trimEnd().replace(/\d+/, '1').replace('x', ' '),
    number,
    isChecked: checkMark === undefined ? undefined : checkMark === 'x',
  };
}

export function removeListMarker(line: string): string {
  return line.replace(MARKER_PATTERN, '');
}
