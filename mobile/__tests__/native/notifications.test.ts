import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { createBackgroundService } from '../../src/native/backgroundService';
import { createNotifier } from '../../src/native/notifier';

const TEXT = { title: 'Target reached', body: 'Cats & <b>Dogs' };

function createFixture(operatingSystem = 'android') {
  const notifee = {
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(async ({ id }) => id),
    stopForegroundService: jest.fn(async () => undefined),
  };
  const library = {
    default: notifee,
    AndroidImportance: { LOW: 2, DEFAULT: 3 },
    AndroidStyle: { BIGTEXT: 1 },
  };
  const clock = new FakeClock(0);
  return {
    notifee,
    clock,
    notifier: createNotifier(library, operatingSystem),
    service: createBackgroundService(library, operatingSystem, clock),
    startRunner: () => notifee.registerForegroundService.mock.lastCall[0](),
  };
}

describe('notifier', () => {
  test.each([
    ['android', 'Cats &amp; &lt;b>Dogs'],
    ['ios', TEXT.body],
  ])('passes %s a body that displays literally', async (operatingSystem, body) => {
    const { notifee, notifier } = createFixture(operatingSystem);
    await notifier.displayNotification('target', TEXT);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({ id: 'target', body });
  });

  test('resolves and logs when Notifee rejects', async () => {
    const { notifee, notifier } = createFixture('ios');
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    notifee.displayNotification.mockRejectedValue(new Error('Notifications are not allowed'));
    await notifier.displayNotification('target', TEXT);
    expect(warnSpy).toHaveBeenCalledTimes(1);
    warnSpy.mockRestore();
  });
});

describe('background service', () => {
  test('keeps the runner pending across text updates until stopService', async () => {
    const { notifee, service, startRunner } = createFixture();
    const onRunnerEnd = jest.fn();
    await service.startService(TEXT);
    startRunner().then(onRunnerEnd);
    await service.startService({ ...TEXT, title: 'Recording' });
    expect(notifee.createChannel.mock.lastCall[0].importance).toBe(2);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Recording',
      android: { asForegroundService: true, ongoing: true, smallIcon: 'ic_notification' },
    });
    expect(onRunnerEnd).not.toHaveBeenCalled();
    await service.stopService();
    expect(onRunnerEnd).toHaveBeenCalled();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('resolves a runner that starts after stopService', async () => {
    const { service, startRunner } = createFixture();
    await Promise.all([service.startService(TEXT), service.stopService()]);
    await expect(startRunner()).resolves.toBeUndefined();
  });

  test('delays a start that follows a stop', async () => {
    const { notifee, clock, service } = createFixture();
    const calls = [service.startService(TEXT), service.stopService(), service.startService(TEXT)];
    await flushPromises();
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    clock.advanceTime(1000);
    await Promise.all(calls);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('stopService does nothing before a start', async () => {
    const { notifee, service } = createFixture();
    await service.stopService();
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  test('displays nothing on iOS', async () => {
    const { notifee, service } = createFixture('ios');
    await service.startService(TEXT);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
