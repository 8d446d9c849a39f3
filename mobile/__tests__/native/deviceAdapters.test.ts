import { createConnectivity } from '../../src/native/connectivity';
import { createFilePicker } from '../../src/native/filePicker';
import { createSecureStorage } from '../../src/native/secureStorage';

test('connectivity disables the reachability probe and treats an unknown state as connected', () => {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const listener = jest.fn();
  createConnectivity(netInfo).subscribe(listener);
  for (const isConnected of [null, false, true]) {
    netInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe('secure storage', () => {
  function createFakeKeychain() {
    const entries = new Map();
    return {
      ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
      STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
      setGenericPassword: jest.fn(async (_username, password, { service }) =>
        entries.set(service, { password }),
      ),
      getGenericPassword: async ({ service }) => entries.get(service) ?? false,
      resetGenericPassword: async ({ service }) => entries.delete(service),
    };
  }

  test('stores a secret that is readable while the device is locked, and deletes it', async () => {
    const keychain = createFakeKeychain();
    const storage = createSecureStorage(keychain);
    await storage.writeSecret('tokens');
    expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'afterFirstUnlock',
      storage: 'noAuth',
    });
    expect(await storage.readSecret()).toBe('tokens');
    await storage.deleteSecret();
    expect(await storage.readSecret()).toBeNull();
  });

  test('rejects when setGenericPassword returns false', async () => {
    const keychain = createFakeKeychain();
    keychain.setGenericPassword.mockResolvedValue(false);
    await expect(createSecureStorage(keychain).writeSecret('tokens')).rejects.toThrow('false');
  });
});

describe('file picker', () => {
  const pickImage = (pick) =>
    createFilePicker({
      pick,
      types: { images: 'image/*' },
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: (error) => 'code' in error,
    }).pickImage();

  test('substitutes a missing name and type, which a multipart upload requires', async () => {
    const uri = 'content://images/1';
    const form = { append: jest.fn() };
    const file = await pickImage(async () => [{ uri, name: null, type: null, size: null }]);
    file.appendToForm(form, 'image');
    expect(form.append).toHaveBeenCalledWith('image', {
      uri,
      name: 'photo',
      type: 'application/octet-stream',
    });
  });

  test('resolves to null on cancellation and rejects on other errors', async () => {
    expect(await pickImage(() => Promise.reject({ code: 'OPERATION_CANCELED' }))).toBeNull();
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    await expect(pickImage(() => Promise.reject(error))).rejects.toBe(error);
  });
});
