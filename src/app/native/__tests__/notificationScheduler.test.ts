import {createNotifeeDevice} from './createNotifeeDevice';

const EVENT_TYPES = {dismissed: 0, press: 1, actionPress: 2, delivered: 3, triggerCreated: 7};
const ALARM_TYPES = {allowWhileIdle: 1, exactAndAllowWhileIdle: 3};

const target = {reminderId: 'reminder-1', occurrenceKey: '2099-01-01T18:00'};
const request = {
  id: 'alert-1',
  fireAt: Date.UTC(2099, 0, 1, 18),
  title: 'Water plants',
  body: 'Today 18:00',
  target,
};
const displayedRequest = {id: request.id, target};

async function scheduleOn(os, overrides = {}) {
  const device = createNotifeeDevice(os);
  await device.scheduler.schedule({...request, ...overrides});
  return {...device, ...device.system.triggers.get(request.id)};
}

async function deliverOn(os) {
  const device = await scheduleOn(os);
  const handler = jest.fn(async () => {});
  device.scheduler.setEventHandler(handler);
  device.deliverTrigger(request.id);
  return {...device, handler};
}

describe.each(['android', 'ios'])('on %s', os => {
  it('lists a scheduled request unchanged', async () => {
    const {scheduler} = await scheduleOn(os, {title: 'a < b & c'});

    expect(await scheduler.listScheduled()).toEqual([{...request, title: 'a < b & c'}]);
  });

  it('rejects a time in the past', async () => {
    await expect(scheduleOn(os, {fireAt: 1})).rejects.toThrow('must be in the future');
  });

  it('accepts an empty body', async () => {
    const {notification} = await scheduleOn(os, {body: ''});

    expect(notification.body).toBe('');
  });

  it('reports a foreground tap', async () => {
    const {emitForegroundEvent, handler, notification} = await deliverOn(os);

    emitForegroundEvent({type: EVENT_TYPES.press, detail: {notification}});

    expect(handler).toHaveBeenCalledWith({type: 'press', notification: displayedRequest});
  });

  it.each(['dismissed', 'triggerCreated'])('ignores the %s event', async name => {
    const {emitForegroundEvent, handler, notification} = await deliverOn(os);

    emitForegroundEvent({type: EVENT_TYPES[name], detail: {notification}});

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('on android', () => {
  it('sets an exact alarm that fires in Doze', async () => {
    const {trigger} = await scheduleOn('android');

    expect(trigger.alarmManager.type).toBe(ALARM_TYPES.exactAndAllowWhileIdle);
  });

  it('sets an inexact alarm when exact alarms are denied', async () => {
    const {scheduler, system} = createNotifeeDevice('android');
    system.canScheduleExactAlarms = false;

    await scheduler.schedule(request);

    expect(system.triggers.get(request.id)).toMatchObject({
      hasAlarm: true,
      trigger: {alarmManager: {type: ALARM_TYPES.allowWhileIdle}},
    });
  });

  it('posts to a channel that has a sound and high importance', async () => {
    const {system, notification} = await scheduleOn('android');

    expect(system.channels).toMatchObject([
      {id: notification.android.channelId, sound: 'default', importance: 4},
    ]);
  });

  it('escapes text that Android would parse as HTML', async () => {
    const {notification} = await scheduleOn('android', {title: '<b>a</b> & b', body: 'x\n<y>'});

    expect(notification).toMatchObject({
      title: '&lt;b&gt;a&lt;/b&gt; &amp; b',
      body: 'x<br>&lt;y&gt;',
    });
  });

  it('opens the app on a tap', async () => {
    const {notification} = await scheduleOn('android');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('offers Done and Snooze without opening the app', async () => {
    const {notification} = await scheduleOn('android');

    expect(notification.android.actions).toEqual([
      {title: 'Done', pressAction: {id: 'done'}},
      {title: 'Snooze', pressAction: {id: 'snooze'}},
    ]);
  });

  it('offers no action without a target', async () => {
    const {notification} = await scheduleOn('android', {target: null});

    expect(notification.android.actions).toBeUndefined();
  });

  it('cancels a trigger', async () => {
    const {scheduler} = await scheduleOn('android');

    await scheduler.cancelScheduled([request.id]);

    expect(await scheduler.listScheduled()).toEqual([]);
  });

  it('cancels a displayed notification', async () => {
    const {scheduler} = await deliverOn('android');

    await scheduler.cancelDisplayed([request.id]);

    expect(await scheduler.listDisplayed()).toEqual([]);
  });

  it("lists displayed notifications without the system's group summary", async () => {
    const {scheduler, system} = await deliverOn('android');
    system.displayed.set('0', {id: '0', notification: {id: '0', android: {group: 'ranker_group'}}});

    expect(await scheduler.listDisplayed()).toEqual([displayedRequest]);
  });

  it.each(['done', 'snooze'])('reports %s from the headless task', async id => {
    const {runHeadlessTask, handler, notification} = await deliverOn('android');

    await runHeadlessTask({
      type: EVENT_TYPES.actionPress,
      detail: {notification, pressAction: {id}},
    });

    expect(handler).toHaveBeenCalledWith({type: id, notification: displayedRequest});
  });

  it('keeps the headless task running until the handler settles', async () => {
    const {runHeadlessTask, handler, notification} = await deliverOn('android');
    let isHandled = false;
    handler.mockImplementation(async () => {
      await new Promise(setImmediate);
      isHandled = true;
    });

    await runHeadlessTask({type: EVENT_TYPES.delivered, detail: {notification}});

    expect(isHandled).toBe(true);
  });

  it('ends the headless task when the handler rejects', async () => {
    const {runHeadlessTask, handler, notification} = await deliverOn('android');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    handler.mockRejectedValue(new Error('Disk full'));

    const task = runHeadlessTask({type: EVENT_TYPES.delivered, detail: {notification}});

    await expect(task).resolves.toBeUndefined();
  });

  it('returns the launch tap once, although the intent keeps it', async () => {
    const {scheduler, system, notification} = await deliverOn('android');
    system.initialNotification = {notification};

    expect(await scheduler.takeLaunchNotification()).toEqual(displayedRequest);
    expect(await scheduler.takeLaunchNotification()).toBeNull();
  });

  it('does not return an earlier Done as the launch tap', async () => {
    const {scheduler, system, notification} = await deliverOn('android');
    system.initialNotification = {notification, pressAction: {id: 'done'}};

    expect(await scheduler.takeLaunchNotification()).toBeNull();
  });
});

describe('on ios', () => {
  it('plays a sound', async () => {
    const {notification} = await scheduleOn('ios');

    expect(notification.ios.sound).toBe('default');
  });

  it('leaves text unescaped', async () => {
    const {notification} = await scheduleOn('ios', {title: 'a < b & c'});

    expect(notification.title).toBe('a < b & c');
  });

  it('uses a registered category with Done and Snooze', async () => {
    const {system, notification} = await scheduleOn('ios');

    expect(system.categories).toMatchObject([
      {id: notification.ios.categoryId, actions: [{id: 'done'}, {id: 'snooze'}]},
    ]);
  });

  it('uses no category without a target', async () => {
    const {notification} = await scheduleOn('ios', {target: null});

    expect(notification.ios.categoryId).toBeUndefined();
  });

  it('reports Done from a background launch', async () => {
    const {emitIosBackgroundEvent, handler, notification} = await deliverOn('ios');

    emitIosBackgroundEvent({
      type: EVENT_TYPES.actionPress,
      detail: {notification, pressAction: {id: 'done'}},
    });

    expect(handler).toHaveBeenCalledWith({type: 'done', notification: displayedRequest});
  });

  it('leaves the launch tap to the press event', async () => {
    const {scheduler, system, notification} = await deliverOn('ios');
    system.initialNotification = {notification, pressAction: {id: 'default'}};

    expect(await scheduler.takeLaunchNotification()).toBeNull();
  });
});
