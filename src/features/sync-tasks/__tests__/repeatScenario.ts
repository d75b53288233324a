import {createSyncScenario, getOnlyReminder, poll} from '../../../../test/syncScenario';
import {createReminder} from '../../save-reminder';

export const DAILY = {kind: 'daily'};
export const MON_WED_FRI = {kind: 'weekly', weekdays: [1, 3, 5]};

export const getDueDate = async device => (await getOnlyReminder(device)).dueLocalDate;

/** Two connected phones in different zones, for tests of one repeating task. */
export async function createRepeatScenario() {
  const scenario = createSyncScenario();
  const {web} = scenario;
  const london = await scenario.addDevice();
  const tokyo = await scenario.addDevice({timeZone: 'Asia/Tokyo'});
  const getTask = () => web.listTasks()[0];
  const updateOnWeb = changes => web.updateTask(getTask().id, changes);

  async function syncPhones() {
    await poll(london, tokyo);
    await scenario.advanceBy(10_000);
  }

  /** Creates the reminder in London. */
  async function createRepeat(repeatRule, date = '2027-01-11', time = '20:00') {
    await createReminder(london, {title: 'Run', timing: {date, time, repeatRule}});
    await syncPhones();
  }

  /** Creates the task on the web. */
  async function pullTask(fields) {
    web.createTask({title: 'Run', due_date: '2027-01-11T18:00:00Z', ...fields});
    await syncPhones();
  }

  return {...scenario, london, tokyo, createRepeat, pullTask, getTask, updateOnWeb};
}
