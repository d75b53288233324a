import {MAX_TRANSFER_REMINDER_COUNT, TransferRefusalError} from '../../../entities/data-transfer';

/** The source text of a calendar file's components, each with unfolded lines. */
interface CalendarBlocks {
  todos: string[];
  timeZones: string[];
  /** Events and journal entries. */
  events: string[];
}

const BLOCK_LIST_BY_NAME = new Map<string, keyof CalendarBlocks>([
  ['VTODO', 'todos'],
  ['VTIMEZONE', 'timeZones'],
  ['VEVENT', 'events'],
  ['VJOURNAL', 'events'],
]);

const CALENDAR_HEADER = /^\W*BEGIN:VCALENDAR/i;
const LINE_BREAK = /[\r\n]+/;
const LINE_FOLD = /(?:\r{0,2}\n|\r)[ \t]/g;
const CASE_INSENSITIVE_LINE =
  /^(?:BEGIN|END|DUE|DTSTART|DTSTAMP|COMPLETED|CREATED|LAST-MODIFIED|RECURRENCE-ID|EXDATE|RDATE|RRULE|EXRULE|DURATION|TRIGGER|STATUS|ACTION|X-BITBELL-ALERT)[;:]/i;

/** `escape` percent-encodes each byte, and `decodeURIComponent` throws on invalid UTF-8. */
function decodeUtf8(byteString: string): string {
  return decodeURIComponent(escape(byteString));
}

/** Unfolds before it decodes, because RFC 5545 lets a fold split a UTF-8 sequence. */
function decodeLines(byteString: string): string[] {
  try {
    return byteString
      .replace(LINE_FOLD, '')
      .split(LINE_BREAK)
      .map(line => decodeUtf8(line).trim()) // Also removes a byte order mark.
      .filter(Boolean);
  } catch (cause) {
    throw new TransferRefusalError({reason: 'calendarEncoding'}, cause);
  }
}

/** ical.js accepts names in any letter case, but dates, durations and rules in upper case only. */
function normalizeValueCase(line: string): string {
  if (!CASE_INSENSITIVE_LINE.test(line)) return line;
  const valueIndex = line.lastIndexOf(':') + 1;
  return line.slice(0, valueIndex) + line.slice(valueIndex).trim().toUpperCase();
}

function assertCalendarHeader(byteString: string): void {
  const header = byteString.slice(0, 1000).replace(LINE_FOLD, '');
  if (CALENDAR_HEADER.test(header)) return;
  // UTF-16 has a NUL byte beside each ASCII character.
  const isUtf16Calendar = CALENDAR_HEADER.test(header.replaceAll('\0', ''));
  throw new TransferRefusalError({
    reason: isUtf16Calendar ? 'calendarEncoding' : 'unsupportedFile',
  });
}

/**
 * Splits a file, given as one character per byte, into its components. They are parsed one by one,
 * so that a malformed to-do does not make the others unreadable.
 */
export function splitCalendarFile(byteString: string): CalendarBlocks {
  assertCalendarHeader(byteString);
  const lines = decodeLines(byteString).map(normalizeValueCase);
  const blocks: CalendarBlocks = {todos: [], timeZones: [], events: []};
  let openBlock: {list: string[]; name: string; startIndex: number} | null = null;
  let isCalendarOpen = true;

  for (const [index, line] of lines.entries()) {
    const [, keyword, name = ''] = /^(BEGIN|END):(\w+)$/i.exec(line) ?? [];
    if (keyword === undefined) continue;
    const isBegin = keyword.toUpperCase() === 'BEGIN';
    const listName = BLOCK_LIST_BY_NAME.get(name);
    if (name === 'VCALENDAR') isCalendarOpen = isBegin;
    if (listName === undefined) continue;
    if (isBegin && openBlock === null) {
      openBlock = {list: blocks[listName], name, startIndex: index};
    } else if (!isBegin && openBlock?.name === name) {
      openBlock.list.push(lines.slice(openBlock.startIndex, index + 1).join('\n'));
      openBlock = null;
    } else {
      throw new TransferRefusalError({reason: 'damagedCalendar'});
    }
  }

  if (openBlock || isCalendarOpen) throw new TransferRefusalError({reason: 'damagedCalendar'});
  if (blocks.todos.length > MAX_TRANSFER_REMINDER_COUNT) {
    throw new TransferRefusalError({reason: 'calendarTooLarge'});
  }
  return blocks;
}
