import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';
import {selectAttachments} from '../src/entities/attachment';
import {selectSyncOperations} from '../src/entities/sync-operation';
import {createTestDevice, type TestDevice} from './createTestDevice';
import {listCompletions, listReminders, readUserData, restoreFile} from './transferHelpers';

const readFixture = (name: string) => readFileSync(`${__dirname}/fixtures/${name}`);
const LINKED = {remoteId: expect.any(Number), baseSnapshot: expect.any(String)};

const EXPECTED_REMINDERS = [
  {
    title: 'Renew passport',
    notes: 'Two photos\nand the "old" one 🛂',
    dueAt: Date.parse('2027-01-20T17:00Z'),
    earlyAlertMinutes: 60,
    ...LINKED,
  },
  {
    title: 'Water plants',
    dueLocalDate: '2027-01-15',
    dueLocalTime: '18:00',
    repeatRule: {kind: 'weekly', weekdays: [1, 3, 5]},
    ...LINKED,
  },
  {title: 'Pay rent', state: 'done', completedOnTime: false, ...LINKED},
  {title: 'Fix the rear light', syncState: 'pending', ...LINKED},
  {title: 'Call the garage', remoteId: null},
];

it('restores the version 1 backup', async () => {
  const device = await createTestDevice();

  await restoreFile(device, readFixture('backup-v1.zip'), 'replace');

  expect(await readUserData(device)).toMatchObject({
    reminders: EXPECTED_REMINDERS,
    completions: [{onTime: true}, {onTime: false}, {onTime: true}],
    attachments: [{bytes: [0, 255, 1, 254]}, {bytes: [7, 7, 7]}],
    settings: {theme: 'dark', defaultAlertTime: '07:30'},
  });
});

describe('the version 1 database', () => {
  let device: TestDevice;
  beforeEach(async () => {
    const {Database} = await initSqlJs();
    device = await createTestDevice({database: new Database(readFixture('database-v1.sqlite'))});
  });

  it('keeps its reminders', async () => {
    const reminders = await listReminders(device);

    expect(reminders.filter(({state}) => state !== 'deleted')).toMatchObject(EXPECTED_REMINDERS);
  });

  it('keeps its completions', async () => {
    expect(await listCompletions(device)).toHaveLength(3);
  });

  it('keeps its attachment rows', async () => {
    const attachments = await selectAttachments(device.database, 'ORDER BY rowid');

    expect(attachments.map(({sizeBytes}) => sizeBytes)).toEqual([4, 3]);
  });

  it('keeps its queued operations', async () => {
    const operations = await selectSyncOperations(device.database, 'ORDER BY id');

    expect(operations.map(({kind}) => kind)).toEqual(['update', 'create', 'delete', 'update']);
  });

  // It fails when a released migration is edited in place of adding a new one.
  it('migrates to the schema of a new install', async () => {
    const readSchema = ({platform}: TestDevice) =>
      platform.sqlDriver.query('SELECT sql FROM sqlite_master ORDER BY name');

    expect(readSchema(device)).toEqual(readSchema(await createTestDevice()));
  });
});
