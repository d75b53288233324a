import {createSyncScenario, getOnlyReminder, isTaskWrite} from '../../../../test/syncScenario';

/** One connected phone that has pulled the task "Base", whose id is 1. */
export async function createFailureScenario() {
  const scenario = createSyncScenario();
  scenario.web.createTask({title: 'Base'});
  const phone = await scenario.addDevice();
  return {
    ...scenario,
    phone,
    engine: phone.session.syncEngine,
    getSyncState: async () => (await getOnlyReminder(phone)).syncState,
    failWrites: fault =>
      scenario.server.setRequestInterceptor(request => (isTaskWrite(request) ? fault : undefined)),
  };
}
