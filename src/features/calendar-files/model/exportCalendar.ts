import {
  countRows,
  forEachPage,
  reportProgress,
  runInTransferDirectory,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {selectReminders, type Reminder} from '../../../entities/reminder';
import {readSettings} from '../../../entities/settings';
import type {StoragePath} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {getToday} from '../../../shared/time';
import {CALENDAR_FILE_FOOTER, CALENDAR_FILE_HEADER, encodeTodo} from '../lib/encodeTodo';

const EXPORT_CONDITION = "state <> 'deleted' AND is_accessible = 1";

export interface CalendarExportResult {
  fileName: string;
  reminderCount: number;
}

/** Returns the number of to-dos written. */
async function writeCalendarFile(
  {database, platform}: AppServices,
  path: StoragePath,
  options: TransferOptions,
): Promise<number> {
  const {fileStore, keyValueStore} = platform;
  const {defaultAlertTime} = await readSettings(keyValueStore);
  const totalCount = await countRows(database, 'reminders', EXPORT_CONDITION);
  let writtenCount = 0;

  async function appendPage(reminders: Reminder[]) {
    const todos = reminders.map(reminder => encodeTodo(reminder, defaultAlertTime));
    await fileStore.appendText(path, todos.join(''));
    writtenCount += reminders.length;
    reportProgress(options, 'writingReminders', writtenCount / Math.max(totalCount, writtenCount));
  }

  await fileStore.writeText(path, CALENDAR_FILE_HEADER);
  const query = {table: 'reminders', condition: EXPORT_CONDITION, select: selectReminders};
  await database.runTransaction(transaction => forEachPage(transaction, query, appendPage));
  await fileStore.appendText(path, CALENDAR_FILE_FOOTER);
  return writtenCount;
}

/** Saves every active and done reminder as a to-do. Returns null when the user cancels the dialog. */
export function exportCalendar(
  services: AppServices,
  options: TransferOptions = {},
): Promise<CalendarExportResult | null> {
  const {fileStore, saveDialog} = services.platform;
  const fileName = `bitbell-reminders-${getToday(services.getTimeContext())}.ics`;
  return runInTransferDirectory(fileStore, async directory => {
    const path = `${directory}/${fileName}`;
    const reminderCount = await writeCalendarFile(services, path, options);
    reportProgress(options, 'saving', 1);
    const outcome = await saveDialog.saveFile(path, 'text/calendar');
    return outcome === 'saved' ? {fileName, reminderCount} : null;
  });
}
