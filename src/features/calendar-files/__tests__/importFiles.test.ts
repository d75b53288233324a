import {createTestDevice} from '../../../../test/createTestDevice';
import {
  importFile,
  listCompletions,
  listReminders,
  pickAndPreview,
} from '../../../../test/transferHelpers';
import {deleteReminder} from '../../delete-reminder';
import {importCalendar} from '..';
import {buildCalendar, importIntoNewDevice, readCalendarFixture} from './calendarBuilders';

const cleanText = readCalendarFixture('tasks-org');

/** Folds every line after each fifth byte, also inside a UTF-8 sequence. */
function foldBytes(text: string): Uint8Array {
  const byteString = Buffer.from(text).toString('latin1');
  return Buffer.from(byteString.replace(/([^\n]{5})(?=[^\n])/g, '$1\r\n '), 'latin1');
}

it.each([
  ['a byte order mark', `\ufeff${cleanText}`],
  ['CRLF line ends', cleanText.replaceAll('\n', '\r\n')],
  ['CR line ends', cleanText.replaceAll('\n', '\r')],
  ['doubled line ends', cleanText.replaceAll('\n', '\r\r\n')],
  ['no final line end', cleanText.trimEnd()],
  ['blank lines and trailing spaces', `\n${cleanText.replaceAll('\n', '  \n\n')}`],
  ['folded lines', foldBytes(cleanText)],
  ['lower-case names', cleanText.replace(/^[^:\n]+:/gm, name => name.toLowerCase())],
  [
    'lower-case keywords',
    cleanText.replace(/^(BEGIN|END|STATUS|RRULE|DUE|COMPLETED|TRIGGER).*/gm, line =>
      line.toLowerCase(),
    ),
  ],
  ['a second calendar with the same to-dos', `${cleanText}\ufeff${cleanText}`],
])('gives the clean result for a file with %s', async (_name, content) => {
  expect(await importIntoNewDevice(content)).toEqual(await importIntoNewDevice(cleanText));
});

describe('a second import', () => {
  it.each([
    ['UIDs', readCalendarFixture('thunderbird'), 3],
    ['no UIDs', buildCalendar(['SUMMARY:Buy milk'], ['SUMMARY:Buy milk']), 2],
    ['one UID for all', buildCalendar(['UID:1', 'SUMMARY:A'], ['UID:1', 'SUMMARY:B']), 2],
  ])('adds nothing from a file with %s', async (_name, content, expectedCount) => {
    const device = await createTestDevice();
    await importFile(device, content);

    const preview = await importFile(device, content);

    expect(preview).toMatchObject({newTodos: [], existingCount: expectedCount});
    expect(await listReminders(device)).toHaveLength(expectedCount);
  });

  it('brings back a deleted reminder without a second completion', async () => {
    const device = await createTestDevice();
    const content = buildCalendar(['UID:1', 'SUMMARY:Pay rent', 'STATUS:COMPLETED']);
    await importFile(device, content);
    await deleteReminder(device, (await listReminders(device))[0].id);
    await device.platform.clock.advanceBy(5000);

    await importFile(device, content);

    expect(await listReminders(device)).toMatchObject([{state: 'done'}]);
    expect(await listCompletions(device)).toHaveLength(1);
  });
});

it('schedules the alerts of imported reminders', async () => {
  const device = await createTestDevice();
  device.platform.notificationScheduler.setSystemStatus({permission: 'granted'});

  await importFile(device, buildCalendar(['SUMMARY:Pay rent', 'DUE:20270112T080000Z']));

  expect(device.platform.notificationScheduler.getState().scheduled).toMatchObject([
    {title: 'Pay rent', fireAt: Date.parse('2027-01-12T08:00Z')},
  ]);
});

it('imports nothing when a write fails', async () => {
  const device = await createTestDevice();
  const {calendar} = await pickAndPreview(device, {content: cleanText});
  device.platform.sqlDriver.failNextWrite({pattern: /INTO completions/});

  await expect(importCalendar(device, calendar)).rejects.toThrow('disk is full');

  expect(await listReminders(device)).toEqual([]);
});

it.each([
  ['plain text', {content: 'Buy milk'}, {reason: 'unsupportedFile'}],
  ['an empty file', {content: ''}, {reason: 'emptyFile'}],
  ['a video', {content: '', mimeType: 'video/mp4'}, {reason: 'unsupportedFile'}],
  ['a file cut inside a to-do', {content: cleanText.slice(0, 300)}, {reason: 'damagedCalendar'}],
  [
    'a file cut between to-dos',
    {content: cleanText.replace('END:VCALENDAR', '')},
    {reason: 'damagedCalendar'},
  ],
  [
    'Latin-1 text',
    {content: Buffer.from(buildCalendar(['SUMMARY:Café']), 'latin1')},
    {reason: 'calendarEncoding'},
  ],
  [
    'UTF-16 text',
    {content: Buffer.from(`\ufeff${cleanText}`, 'utf16le')},
    {reason: 'calendarEncoding'},
  ],
  [
    'a file with only events',
    {content: cleanText.replaceAll('VTODO', 'VEVENT')},
    {reason: 'noTodos', eventCount: 3},
  ],
  [
    'a file over 50 MB',
    {content: cleanText, fileName: 'tasks.ics', sizeBytes: 50_000_001},
    {reason: 'calendarTooLarge'},
  ],
  [
    'over 150,000 to-dos',
    {content: `BEGIN:VCALENDAR\n${'BEGIN:VTODO\nEND:VTODO\n'.repeat(150_001)}END:VCALENDAR`},
    {reason: 'calendarTooLarge'},
  ],
])('refuses %s', async (_name, file, refusal) => {
  await expect(pickAndPreview(await createTestDevice(), file)).rejects.toMatchObject({refusal});
});
