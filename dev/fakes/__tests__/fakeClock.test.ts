import {createFakeClock} from '../fakeClock';

it('runs a timer that an earlier timer starts asynchronously', async () => {
  jest.useFakeTimers();
  const clock = createFakeClock(0);
  const firedAt = [];
  clock.startTimer(async () => {
    await Promise.resolve();
    clock.startTimer(() => firedAt.push(clock.getTimestamp()), 30);
  }, 10);

  await clock.advanceBy(100);

  expect(firedAt).toEqual([40]);
});

it('keeps operating system timers when the app timers are cancelled', async () => {
  const clock = createFakeClock(0);
  const owners = [];
  clock.startTimer(() => owners.push('app'), 10);
  clock.operatingSystemClock.startTimer(() => owners.push('operatingSystem'), 10);

  clock.cancelAppTimers();
  await clock.advanceBy(10);

  expect(owners).toEqual(['operatingSystem']);
});
