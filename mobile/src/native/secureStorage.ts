import type * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../platform/storage';

const service = 'org.goodspoke.app.session';

export function createSecureStorage(keychain: typeof Keychain): SecureStorage {
  return {
    readSecret: async () => {
      const credentials = await keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    writeSecret: async (secret) => {
      // Background uploads read the tokens while the phone is locked.
      const result = await keychain.setGenericPassword('session', secret, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service ${service}`);
    },
    deleteSecret: async () => {
      await keychain.resetGenericPassword({ service });
    },
  };
}
