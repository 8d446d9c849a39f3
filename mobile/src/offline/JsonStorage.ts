import type { KeyValueStorage } from '../platform/storage';

/** Returns the key of a value that belongs to one user and is erased with their account. */
export function buildUserKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

/** JSON values in AsyncStorage. */
export class JsonStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  async readValue<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.storage.getItem(key)) ?? 'null') as Value | null;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.storage.setItem(key, JSON.stringify(value));
  }

  async readByPrefix<Value>(prefix: string): Promise<Value[]> {
    const values = await Promise.all(
      (await this.listKeys(prefix)).map((key) => this.readValue<Value>(key)),
    );
    return values.filter((value) => value !== null);
  }

  async deleteByPrefix(prefix: string): Promise<void> {
    await Promise.all((await this.listKeys(prefix)).map((key) => this.storage.removeItem(key)));
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}
