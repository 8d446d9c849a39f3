import type { KeyValueStorage, SecureStorage } from '@goodspoke/mobile/src/platform/storage';
import { Emitter } from '@goodspoke/mobile/src/utils/Emitter';

export interface StorageContent {
  items: Record<string, string>;
  secret: string | null;
}

export class FakeStorage implements KeyValueStorage, SecureStorage {
  readonly writes = new Emitter();

  constructor(readonly content: StorageContent = { items: {}, secret: null }) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.content.items[key] ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.content.items[key] = value;
    return this.completeWrite();
  }

  removeItem(key: string): Promise<void> {
    delete this.content.items[key];
    return this.completeWrite();
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve(Object.keys(this.content.items));
  }

  readSecret(): Promise<string | null> {
    return Promise.resolve(this.content.secret);
  }

  writeSecret(secret: string | null): Promise<void> {
    this.content.secret = secret;
    return this.completeWrite();
  }

  deleteSecret(): Promise<void> {
    return this.writeSecret(null);
  }

  private completeWrite(): Promise<void> {
    this.writes.emit();
    return Promise.resolve();
  }
}
