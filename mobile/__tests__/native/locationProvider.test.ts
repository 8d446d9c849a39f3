import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { createLocationProvider } from '../../src/native/locationProvider';

/** Has one native request: watchPosition ignores its options while another watch exists. */
class FakeGeolocation {
  isLocationEnabled = true;
  requestOptions = null;
  watchCount = 0;
  watches = new Map();

  watchPosition(onPosition, onError, options) {
    this.watches.set(this.watchCount, { onPosition, onError });
    if (this.watches.size === 1) this.startObserving(options);
    return this.watchCount++;
  }

  clearWatch(watchId) {
    this.watches.delete(watchId);
    if (this.watches.size === 0) this.requestOptions = null;
  }

  startObserving(options) {
    if (this.isLocationEnabled) this.requestOptions = options;
    else this.emitError({ code: 2, message: 'No location provider available.' });
  }

  emitPosition(coords) {
    const position = { timestamp: 1000.5, coords: { latitude: 50.7, longitude: -1.3, ...coords } };
    this.watches.forEach(({ onPosition }) => onPosition(position));
  }

  emitError(error) {
    this.watches.forEach(({ onError }) => onError(error));
  }
}

function createFixture(operatingSystem = 'android') {
  const geolocation = new FakeGeolocation();
  const clock = new FakeClock(0);
  const provider = createLocationProvider({
    geolocation,
    nativeModule: geolocation,
    operatingSystem,
    clock,
  });
  return { geolocation, clock, provider, listener: { onFix: jest.fn(), onError: jest.fn() } };
}

test('drops fixes of unknown accuracy and maps unknown speed to null', () => {
  const { geolocation, provider, listener } = createFixture();
  provider.startWatch('high', listener);
  for (const accuracy of [-1, 0]) geolocation.emitPosition({ accuracy, speed: 5 });
  for (const speed of [-1, 0, 5]) geolocation.emitPosition({ accuracy: 8, speed });
  const fix = { lat: 50.7, lon: -1.3, accuracyM: 8, timestampMs: 1000.5 };
  expect(listener.onFix.mock.calls.flat()).toEqual(
    [null, null, 5].map((speedMs) => ({ ...fix, speedMs })),
  );
});

test('setAccuracy changes the native request without a new watch', () => {
  const { geolocation, provider, listener } = createFixture('ios');
  const backgroundOptions = { distanceFilter: 0, showsBackgroundLocationIndicator: true };
  provider.startWatch('balanced', listener);
  expect(geolocation.requestOptions).toMatchObject({ ...backgroundOptions, interval: 10_000 });
  provider.setAccuracy('high');
  expect(geolocation.requestOptions).toMatchObject({
    ...backgroundOptions,
    accuracy: { android: 'high', ios: 'best' },
    interval: 2000,
  });
  expect(geolocation.watchCount).toBe(1);
});

test('a second startWatch replaces the first, and setAccuracy does not undo stopWatch', () => {
  const { geolocation, provider, listener } = createFixture();
  provider.startWatch('balanced', listener);
  provider.startWatch('high', listener);
  expect(geolocation.requestOptions.accuracy.android).toBe('high');
  provider.stopWatch();
  provider.setAccuracy('balanced');
  expect(geolocation.requestOptions).toBeNull();
});

test.each([
  ['android', 1, '', 'permission_denied'],
  ['android', 2, '', 'services_disabled'],
  ['android', 5, '', 'services_disabled'],
  ['android', -1, '', 'unavailable'],
  ['ios', 1, '', 'permission_denied'],
  ['ios', 2, '', 'unavailable'],
  ['ios', 2, 'Location service is turned off', 'services_disabled'],
])('maps %s error %d "%s" to %s', (operatingSystem, code, message, expected) => {
  const { geolocation, provider, listener } = createFixture(operatingSystem);
  provider.startWatch('high', listener);
  geolocation.emitError({ code, message });
  expect(listener.onError.mock.calls).toEqual([[expected]]);
});

test('repeats an Android request until location is enabled', () => {
  const { geolocation, clock, provider, listener } = createFixture();
  geolocation.isLocationEnabled = false;
  provider.startWatch('balanced', listener);
  provider.setAccuracy('high');
  clock.advanceTime(60_000);
  geolocation.isLocationEnabled = true;
  expect(geolocation.requestOptions).toBeNull();
  clock.advanceTime(5000);
  expect(geolocation.requestOptions.accuracy.android).toBe('high');
});
