import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@goodspoke/core';
import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import { createTestUser } from '../../../test/support/testUsers';
import { REQUEST_TIMEOUT_MS } from '../../src/api/sendRequest';
import { downloadHistoryPage } from '../../src/sync/downloadHistoryPage';
import { launchTestApp } from './testApp';

const FIX_INTERVAL_MS = 30 * SECOND_MS;
const RIDE_POINTS = generateTrackPoints(0, {
  startMeters: 2000,
  distanceMeters: 1200,
  intervalMs: FIX_INTERVAL_MS,
});
export const NETWORK_FAULTS = [
  'offline',
  'lostResponse',
  'timeout',
  'serverError',
  'loginPage',
  'unauthorized',
];

function createErrorResponse(status) {
  const error = { code: 'fault', message: `status ${status}`, userMessage: 'Fault.' };
  return new Response(JSON.stringify({ error }), { status });
}

/** Drives one user's app through seeded random rides and faults, and keeps a model of the expected result. */
export class FaultSchedule {
  /** Each ride's time range, and whether the user kept it. */
  rides = [];
  injectedFaults = [];
  networkFault = null;
  /** Requests that timed out and will still reach the server. */
  delayedRequests = [];

  constructor(api, seed) {
    this.api = api;
    this.getRandom = createSeededRandom(seed);
  }

  async runSchedule(stepCount) {
    this.app = await launchTestApp(this.api, {
      fetch: (url, options) => this.sendRequest(url, options),
    });
    this.user = await createTestUser(this.api);
    await this.app.signIn(this.user);
    const rideSteps = [this.recordManualRide, this.recordAutomaticRide];
    const allSteps = [
      ...rideSteps,
      this.deleteRide,
      this.expireAccessToken,
      this.synchronizeApp,
      this.deliverDelayedRequests,
    ];
    for (let index = 0; index < stepCount; index++) {
      this.networkFault = this.selectItem([null, null, ...NETWORK_FAULTS]);
      const killStepCount = this.selectItem([8, 40, Infinity]);
      this.app.appProcess.remainingStepCount = Math.ceil(this.getRandom() * killStepCount);
      await this.selectItem(index === 0 ? rideSteps : allSteps).call(this);
      await this.runOperation(({ uploadQueue }) => uploadQueue.processQueue());
      await this.waitUntilIdle();
    }

    this.networkFault = null;
    this.app.appProcess.remainingStepCount = Infinity;
    await this.runOperation(async () => {
      if (this.app.store.getState().session.isExpired) await this.app.signIn(this.user);
    });
    await this.synchronizeApp();
    await this.deliverDelayedRequests();
    await this.waitUntilIdle();
  }

  selectItem(items) {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  async sendRequest(url, options) {
    const fault = this.networkFault;
    // These routes do not affect rides, and failing them keeps the simulation fast.
    if (this.rides.length > 0 && /\/(me|challenge|guide)\b/.test(url)) {
      return createErrorResponse(503);
    }
    if (fault && url.includes('/journeys')) this.injectedFaults.push(fault);
    switch (fault) {
      case null:
        return fetch(url, options);
      case 'serverError':
        return createErrorResponse(503);
      case 'unauthorized':
        return createErrorResponse(401);
      case 'loginPage':
        return new Response('<html>Wi-Fi login</html>');
      case 'lostResponse':
        await (await fetch(url, options)).text();
        break;
      case 'timeout':
        if (url.includes('/journeys')) {
          this.delayedRequests.push([url, { ...options, signal: null }]);
        }
        // Fire the timers without moving the wall clock, which would stall a ride in progress.
        this.api.clock.setOffset(this.api.clock.offsetMs - REQUEST_TIMEOUT_MS);
        this.api.clock.advanceTime(REQUEST_TIMEOUT_MS);
    }
    throw new TypeError('Network request failed');
  }

  async waitUntilIdle() {
    const { connectivity } = this.app.device;
    await waitForMacrotask();
    if (!connectivity.isIdle) await connectivity.waitUntilIdle();
  }

  /** Runs `operation`, and repeats it after a relaunch if the process is killed, as a user would. */
  async runOperation(operation) {
    for (;;) {
      if (this.app.appProcess.isKilled) {
        this.injectedFaults.push('kill');
        await this.waitUntilIdle();
        this.app = await this.app.relaunchApp();
        await this.app.services.uploadQueue.processQueue();
        await this.waitUntilIdle();
      }
      const { appProcess, services } = this.app;
      await Promise.race([
        new Promise((resolve) => appProcess.kills.subscribe(resolve)),
        operation(services),
      ]);
      await waitForMacrotask();
      if (!appProcess.isKilled) return;
    }
  }

  async recordRide(startTracking) {
    const { clock } = this.api;
    clock.advanceTime(MINUTE_MS);
    const ride = { fromMs: clock.getTimeMs(), isKept: true };
    this.rides.push(ride);
    await this.runOperation(startTracking);
    for (const point of RIDE_POINTS) {
      await this.waitUntilIdle();
      clock.advanceTime(FIX_INTERVAL_MS);
      await this.runOperation(() =>
        this.app.device.location.emitFix({ ...point, timestampMs: clock.getTimeMs() }),
      );
    }
    ride.toMs = clock.getTimeMs();
    return ride;
  }

  async recordManualRide() {
    const ride = await this.recordRide(async ({ tracking }) => {
      await tracking.setMode('manual');
      await tracking.startManualRide();
    });
    ride.isKept = this.getRandom() < 0.9;
    await this.runOperation(async ({ tracking }) => {
      await tracking.stopRide();
      await (ride.isKept ? tracking.saveRide() : tracking.discardRide());
    });
  }

  async recordAutomaticRide() {
    await this.recordRide(({ tracking }) => tracking.setMode('auto'));
    await this.runOperation(() => this.api.clock.advanceTime(5 * MINUTE_MS));
  }

  async deleteRide() {
    let localJourneys;
    await this.runOperation(async () => (localJourneys = await this.app.listJourneys(this.user)));
    const journey = this.selectItem(localJourneys);
    if (!journey) return;
    this.injectedFaults.push('deletion');
    this.rides[this.findRideIndex(journey)].isKept = false;
    await this.runOperation(({ journeys }) => journeys.queueDeletion(this.user.id, journey.id));
  }

  expireAccessToken() {
    return this.runOperation(() => this.api.clock.advanceTime(20 * MINUTE_MS));
  }

  synchronizeApp() {
    return this.runOperation((services) =>
      Promise.allSettled([
        downloadHistoryPage(services, this.user.id, null),
        services.uploadQueue.retryNow(),
      ]),
    );
  }

  async deliverDelayedRequests() {
    for (const request of this.delayedRequests.splice(0)) await (await fetch(...request)).text();
  }

  findRideIndex({ startedAt }) {
    const timeMs = Date.parse(startedAt);
    return this.rides.findIndex(({ fromMs, toMs }) => fromMs <= timeMs && timeMs <= toMs);
  }
}
