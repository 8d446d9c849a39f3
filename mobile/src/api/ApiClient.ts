import {
  type CodeVerification,
  SECOND_MS,
  signInResponseSchema,
  tokenPairSchema,
  type User,
} from '@goodspoke/core';
import { Emitter } from '../utils/Emitter';
import { createSignedOutError, toRequestFailure } from './RequestError';
import { type ApiRequest, type HttpServices, sendRequest } from './sendRequest';
import type { StoredTokens, TokenStore } from './TokenStore';

const EXPIRY_MARGIN_MS = 30 * SECOND_MS;

function isUnauthorized(error: unknown): boolean {
  return toRequestFailure(error).status === 401;
}

/** Authenticates requests and manages the token lifecycle. */
export class ApiClient {
  /** Emits the id of a user who has to sign in again. */
  readonly sessionExpiries = new Emitter<string>();
  /** Emits the id of a user whose account no longer exists on the server. */
  readonly accountDeletions = new Emitter<string>();
  private readonly runningRefreshes = new Map<StoredTokens, Promise<void>>();

  constructor(
    private readonly http: HttpServices,
    private readonly tokenStore: TokenStore,
  ) {}

  /**
   * Sends `request` as `userId`, never as another user. A 401 triggers one refresh and one retry;
   * a 401 for either of those expires the session.
   */
  async requestJson<Result = void>(userId: string, request: ApiRequest<Result>): Promise<Result> {
    const tokens = await this.getTokens(userId);
    if (this.isUnexpired(tokens)) {
      try {
        return await this.sendWithToken(tokens, request);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
    }
    // Another request may have completed a refresh in the meantime.
    if ((await this.getTokens(userId)) === tokens) await this.joinRefresh(tokens);
    const refreshedTokens = await this.getTokens(userId);
    try {
      return await this.sendWithToken(refreshedTokens, request);
    } catch (error) {
      // A token that expired while the process was suspended has not been refused.
      const isRefused = isUnauthorized(error) && this.isUnexpired(refreshedTokens);
      if (isRefused && (await this.tokenStore.replaceTokens(refreshedTokens, null))) {
        this.sessionExpiries.emit(userId);
      }
      throw error;
    }
  }

  requestCode(email: string): Promise<void> {
    return sendRequest(this.http, { method: 'POST', path: '/auth/request', body: { email } });
  }

  async verifyCode(verification: CodeVerification): Promise<User> {
    const { user, ...tokenPair } = await sendRequest(this.http, {
      method: 'POST',
      path: '/auth/verify',
      body: verification,
      schema: signInResponseSchema,
    });
    await this.tokenStore.writeTokens(user.id, tokenPair);
    return user;
  }

  /** Deletes the tokens. Revocation is best effort and not awaited, so this works offline. */
  async signOut(): Promise<void> {
    const tokens = await this.tokenStore.readTokens().catch(() => null);
    await this.tokenStore.deleteTokens();
    if (!tokens) return;
    sendRequest(this.http, {
      method: 'POST',
      path: '/auth/logout',
      body: { refreshToken: tokens.refreshToken },
    }).catch(() => undefined);
  }

  private async getTokens(userId: string): Promise<StoredTokens> {
    const tokens = await this.tokenStore.readTokens();
    if (tokens?.userId === userId) return tokens;
    this.sessionExpiries.emit(userId);
    throw createSignedOutError();
  }

  private isUnexpired({ expiresAtMs }: StoredTokens): boolean {
    return expiresAtMs - EXPIRY_MARGIN_MS > this.http.clock.getTimeMs();
  }

  private sendWithToken<Result>(
    { accessToken }: StoredTokens,
    request: ApiRequest<Result>,
  ): Promise<Result> {
    return sendRequest(this.http, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  private joinRefresh(tokens: StoredTokens): Promise<void> {
    const refresh =
      this.runningRefreshes.get(tokens) ??
      this.refreshTokens(tokens).finally(() => this.runningRefreshes.delete(tokens));
    this.runningRefreshes.set(tokens, refresh);
    return refresh;
  }

  /** Only the API's own 401 deletes the tokens; after any other failure they remain usable. */
  private async refreshTokens(tokens: StoredTokens): Promise<void> {
    const requestedAtMs = this.http.clock.getTimeMs();
    const tokenPair = await sendRequest(this.http, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken: tokens.refreshToken },
      schema: tokenPairSchema,
    }).catch((error: unknown) => {
      // A deleted account's tokens remain until sign-out, so that an interrupted erasure repeats.
      if (toRequestFailure(error).code === 'account_deleted') {
        this.accountDeletions.emit(tokens.userId);
      } else if (isUnauthorized(error)) return null;
      throw error;
    });
    await this.tokenStore.replaceTokens(tokens, tokenPair, requestedAtMs);
  }
}
