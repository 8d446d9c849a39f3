import { createPermissions } from '../../src/native/permissions';

const PERMISSIONS = {
  ANDROID: {
    ACCESS_FINE_LOCATION: 'fine',
    ACCESS_COARSE_LOCATION: 'coarse',
    ACCESS_BACKGROUND_LOCATION: 'background',
  },
  IOS: { LOCATION_WHEN_IN_USE: 'whenInUse', LOCATION_ALWAYS: 'always' },
};

/** `state` holds the current statuses, and `answers` the status that each prompt produces. */
function createFixture(operatingSystem, initialState, answers = {}) {
  const state = { accuracy: 'full', ...initialState };
  const checkPermission = async (name) => state[name] ?? 'denied';
  const requestPermission = async (name) =>
    (state[name] = answers[name] ?? (await checkPermission(name)));
  const library = {
    PERMISSIONS,
    check: checkPermission,
    request: requestPermission,
    requestMultiple: (names) => Promise.all(names.map(requestPermission)),
    checkLocationAccuracy: async () => {
      if (state.whenInUse !== 'granted') throw new Error('cannot_check_location_accuracy');
      return state.accuracy;
    },
    requestLocationAccuracy: async () => {
      if (!answers.accuracy) throw new Error('kCLErrorPromptDeclined');
      return requestPermission('accuracy');
    },
    checkNotifications: async () => ({ status: await checkPermission('notifications') }),
    requestNotifications: async () => ({ status: await requestPermission('notifications') }),
    openSettings: jest.fn(),
  };
  const geolocation = {
    getCurrentPosition: (_onPosition, onError) => onError({ code: state.isDisabled ? 2 : 3 }),
    requestAuthorization: jest.fn(async () => (state.isDisabled ? 'disabled' : 'denied')),
  };
  const dependencies = {
    library,
    geolocation,
    linking: { sendIntent: jest.fn() },
    operatingSystem,
  };
  return { ...dependencies, permissions: createPermissions(dependencies) };
}

test.each([
  ['android', {}, 'denied'],
  ['android', { coarse: 'granted' }, 'approximate'],
  ['android', { fine: 'granted' }, 'foreground'],
  ['android', { fine: 'granted', background: 'granted' }, 'background'],
  ['android', { fine: 'granted', background: 'unavailable' }, 'background'],
  ['android', { fine: 'granted', isDisabled: true }, 'services_disabled'],
  ['ios', { whenInUse: 'blocked' }, 'denied'],
  ['ios', { whenInUse: 'blocked', isDisabled: true }, 'services_disabled'],
  ['ios', { whenInUse: 'granted', always: 'granted', accuracy: 'reduced' }, 'approximate'],
  ['ios', { whenInUse: 'granted', always: 'blocked' }, 'foreground'],
  ['ios', { whenInUse: 'granted', always: 'granted' }, 'background'],
])('checkLocation maps %s %j to %s', async (operatingSystem, state, expected) => {
  expect(await createFixture(operatingSystem, state).permissions.checkLocation()).toBe(expected);
});

test('checkLocation shows no iOS prompt while the status is undetermined', async () => {
  const { permissions, geolocation } = createFixture('ios', {});
  expect(await permissions.checkLocation()).toBe('denied');
  expect(geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test.each([
  ['android', { fine: 'granted', coarse: 'granted', background: 'granted' }],
  ['ios', { whenInUse: 'granted', always: 'granted' }],
])(
  'requests %s foreground and background location separately',
  async (operatingSystem, answers) => {
    const { permissions } = createFixture(operatingSystem, {}, answers);
    expect(await permissions.requestForegroundLocation()).toBe('foreground');
    expect(await permissions.requestBackgroundLocation()).toBe('background');
  },
);

test.each([
  ['full', 'foreground'],
  ['reduced', 'approximate'],
  [undefined, 'approximate'],
])('maps the temporary accuracy answer %s to %s', async (accuracy, expected) => {
  const { permissions } = createFixture(
    'ios',
    { accuracy: 'reduced' },
    { whenInUse: 'granted', accuracy },
  );
  expect(await permissions.requestForegroundLocation()).toBe(expected);
});

test('opens the Android location settings only while location is disabled', async () => {
  const disabled = createFixture('android', { isDisabled: true });
  await disabled.permissions.openSettings('application');
  expect(disabled.linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
  const enabled = createFixture('android', {});
  await enabled.permissions.openSettings('application');
  expect(enabled.library.openSettings).toHaveBeenCalledWith('application');
});

test.each([
  ['granted', true],
  ['blocked', false],
])('maps the notification answer %s to %s', async (notifications, expected) => {
  const { permissions } = createFixture('ios', {}, { notifications });
  expect(await permissions.requestNotifications()).toBe(expected);
  expect(await permissions.checkNotifications()).toBe(expected);
});
