import {readFileSync} from 'node:fs';
import {createTestDevice} from '../../../../test/createTestDevice';
import {importFile, listCompletions, listReminders} from '../../../../test/transferHelpers';
import {getTiming} from '../../../entities/reminder';

export function readCalendarFixture(name: string): string {
  return readFileSync(`test/fixtures/calendar/${name}.ics`, 'utf8');
}

/** Each argument holds the lines of one to-do. */
export function buildCalendar(...todos: string[][]): string {
  const todoLines = todos.flatMap(lines => ['BEGIN:VTODO', ...lines, 'END:VTODO']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...todoLines, 'END:VCALENDAR', ''].join('\r\n');
}

/** Imports `content` into a new phone in London, on Monday 11 January 2027. */
export async function importIntoNewDevice(content: string | Uint8Array) {
  const device = await createTestDevice();
  const {issues} = await importFile(device, content);
  const reminders = await listReminders(device);
  return {
    reminders: reminders.map(row => ({...row, timing: getTiming(row, 'Europe/London')})),
    completions: await listCompletions(device),
    issues,
    issueKinds: issues.map(({kind}) => kind),
  };
}

export async function importTodo(...lines: string[]) {
  const result = await importIntoNewDevice(buildCalendar(['UID:1', 'SUMMARY:Pay rent', ...lines]));
  return {...result, reminder: result.reminders[0]};
}
