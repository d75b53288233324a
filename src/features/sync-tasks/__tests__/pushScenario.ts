import {createSyncScenario, poll} from '../../../../test/syncScenario';

/** One connected phone, and a server without tasks. */
export async function createPushScenario() {
  const scenario = createSyncScenario();
  const phone = await scenario.addDevice();

  /** Creates "Water plants" on the web, and lets the phone pull it. */
  async function pullTask(fields = {}) {
    const task = scenario.web.createTask({title: 'Water plants', ...fields});
    await poll(phone);
    await scenario.advanceBy(10_000);
    return task;
  }

  return {...scenario, phone, pullTask};
}
