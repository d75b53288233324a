import {createCoalescedTask} from '..';

it('runs once more for all the requests made during a run', async () => {
  let runCount = 0;
  const task = createCoalescedTask('Test', async () => {
    runCount += 1;
    if (runCount > 1) return;
    task.request();
    task.request();
  });

  task.request();
  await task.waitForIdle();

  expect(runCount).toBe(2);
});

it('runs again after a failed run', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const work = jest.fn().mockRejectedValueOnce(new Error('Failure')).mockResolvedValue(undefined);
  const task = createCoalescedTask('Test', work);
  task.request();
  await task.waitForIdle();

  task.request();
  await task.waitForIdle();

  expect(work).toHaveBeenCalledTimes(2);
});
