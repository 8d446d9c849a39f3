import type {
  Connectivity,
  PlatformServices,
  Unsubscribe,
} from '@goodspoke/mobile/src/platform/PlatformServices';
import { Emitter } from '@goodspoke/mobile/src/utils/Emitter';

/** Adds airplane mode to a real `fetch`. */
export class FakeNetwork implements Connectivity {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();
  private readonly runningRequests = new Set<Promise<Response>>();

  constructor(private readonly realFetch: PlatformServices['fetch']) {}

  get isIdle(): boolean {
    return this.runningRequests.size === 0;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  sendRequest(url: string, options: RequestInit): Promise<Response> {
    if (!this.isConnected) return Promise.reject(new TypeError('Network request failed'));
    const request = this.fetchWholeResponse(url, options).finally(() =>
      this.runningRequests.delete(request),
    );
    this.runningRequests.add(request);
    return request;
  }

  /** Call before advancing the clock, which would otherwise time out running requests. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.runningRequests);
      await new Promise((resolve) => setTimeout(resolve));
    } while (!this.isIdle);
  }

  /** React Native's `fetch` resolves only after the whole body has arrived. */
  private async fetchWholeResponse(url: string, options: RequestInit): Promise<Response> {
    const response = await this.realFetch(url, options);
    const body = await response.arrayBuffer();
    return new Response(body.byteLength > 0 ? body : null, response);
  }
}
