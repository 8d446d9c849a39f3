import { type Clock, SECOND_MS, type TokenPair } from '@goodspoke/core';
import { jwtDecode } from 'jwt-decode';
import type { SecureStorage } from '../platform/storage';
import { Mutex } from '../utils/Mutex';

export interface StoredTokens extends TokenPair {
  userId: string;
  /** The access token's expiry on the device clock. */
  expiresAtMs: number;
}

/** Keeps one user's tokens in secure storage. Tokens are written there before they are used. */
export class TokenStore {
  private cachedTokens: StoredTokens | null | undefined;
  private readonly mutex = new Mutex();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly clock: Clock,
  ) {}

  readTokens(): Promise<StoredTokens | null> {
    return this.mutex.runExclusive(async () => {
      if (this.cachedTokens === undefined) {
        this.cachedTokens = JSON.parse(
          (await this.secureStorage.readSecret()) ?? 'null',
        ) as StoredTokens | null;
      }
      return this.cachedTokens;
    });
  }

  writeTokens(userId: string, tokenPair: TokenPair): Promise<void> {
    return this.mutex.runExclusive(() => this.persistTokens(this.buildTokens(userId, tokenPair)));
  }

  deleteTokens(): Promise<void> {
    return this.mutex.runExclusive(() => this.persistTokens(null));
  }

  /**
   * Compare-and-swap: does nothing and returns false if a sign-in or sign-out replaced `expected`.
   * The lifetime runs from `requestedAtMs`, because a suspended process reads the response late.
   */
  replaceTokens(
    expected: StoredTokens,
    tokenPair: TokenPair | null,
    requestedAtMs?: number,
  ): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.cachedTokens !== expected) return false;
      await this.persistTokens(
        tokenPair && this.buildTokens(expected.userId, tokenPair, requestedAtMs),
      );
      return true;
    });
  }

  private buildTokens(
    userId: string,
    { accessToken, refreshToken }: TokenPair,
    requestedAtMs: number = this.clock.getTimeMs(),
  ): StoredTokens {
    // Use the lifetime, not `exp` itself, because the device clock may differ from the server's.
    const { iat = 0, exp = 0 } = jwtDecode(accessToken);
    return {
      userId,
      accessToken,
      refreshToken,
      expiresAtMs: requestedAtMs + (exp - iat) * SECOND_MS,
    };
  }

  private async persistTokens(tokens: StoredTokens | null): Promise<void> {
    await (tokens
      ? this.secureStorage.writeSecret(JSON.stringify(tokens))
      : this.secureStorage.deleteSecret());
    this.cachedTokens = tokens;
  }
}
