import {MAX_TITLE_LENGTH, normalizeNotes, normalizeTitle} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import type {ReportIssue} from '../model/calendarIssue';
import {getText, listProperties, listTexts, type CalendarComponent} from './calendarComponent';

/** Ten times the editor's limit. It keeps a row well inside Android's 2 MB cursor window. */
const MAX_IMPORTED_NOTES_LENGTH = 100_000;

const DETAIL_PROPERTIES = ['location', 'url', 'categories', 'comment'] as const;

/** Counts code points, and ends a shortened text with an ellipsis. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** A to-do without a summary takes the first line of its description. */
export function readTitle(todo: CalendarComponent): string {
  const [firstLine = ''] = getText(todo, 'description').split('\n', 1);
  const title = normalizeTitle(getText(todo, 'summary')) || normalizeTitle(firstLine);
  return truncateText(title || strings.calendar.untitled, MAX_TITLE_LENGTH);
}

/** Reports the text and the properties that have no field in a reminder. */
export function reportExtraProperties(todo: CalendarComponent, reportIssue: ReportIssue): void {
  const summary = normalizeTitle(getText(todo, 'summary'));
  if (summary !== '' && summary !== readTitle(todo)) reportIssue('longTitle', summary);

  for (const name of DETAIL_PROPERTIES) {
    const values = listTexts(todo, name).join(', ');
    if (values !== '') reportIssue('details', `${strings.calendar.noteLabels[name]}: ${values}`);
  }
  for (const [, , valueType, value] of listProperties(todo, 'attach')) {
    const isLink = valueType === 'uri' && /^https?:/i.test(String(value));
    reportIssue('attachment', isLink ? String(value) : undefined);
  }
  const hasParent = listProperties(todo, 'related-to').some(
    ([, {reltype = 'PARENT'}]) => reltype.toUpperCase() === 'PARENT',
  );
  if (hasParent) reportIssue('subtask');
  if (Number(getText(todo, 'priority')) > 0) reportIssue('priority');
}

/** Returns the description, followed by one line for each part that the reminder cannot hold. */
export function buildNotes(
  todo: CalendarComponent,
  issueNotes: Iterable<string>,
  reportIssue: ReportIssue,
): string {
  const description = normalizeNotes(getText(todo, 'description'));
  const notes = normalizeNotes(`${description}\n\n${[...issueNotes].join('\n')}`);
  const truncatedNotes = truncateText(notes, MAX_IMPORTED_NOTES_LENGTH);
  if (truncatedNotes !== notes) reportIssue('longNotes');
  return truncatedNotes;
}
