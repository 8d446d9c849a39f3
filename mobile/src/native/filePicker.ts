import type * as DocumentPicker from '@react-native-documents/picker';
import type { FilePicker } from '../platform/PlatformServices';

export function createFilePicker(picker: typeof DocumentPicker): FilePicker {
  return {
    pickImage: async () => {
      try {
        const [{ uri, name, type, size }] = await picker.pick({ type: [picker.types.images] });
        return {
          sizeBytes: size,
          appendToForm: (form, fieldName) =>
            form.append(fieldName, {
              uri,
              name: name ?? 'photo',
              type: type ?? 'application/octet-stream',
            }),
        };
      } catch (error) {
        if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
