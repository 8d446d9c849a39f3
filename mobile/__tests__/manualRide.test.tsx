import { DAY_MS } from '@goodspoke/core';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi, dropResponse } from '../../test/fakeApi/createFakeApi';
import { App } from '../src/App';
import { launchSignedInApp } from './support/testApp';

const api = startApiForEachTest(createFakeApi);

test('R9: fixes dated 1,024 weeks in the past count in the current month', async () => {
  const { app, user } = await launchSignedInApp(api);
  await app.services.tracking.startManualRide();
  for (const point of generateTrackPoints(api.clock.getTimeMs(), { distanceMeters: 3000 })) {
    api.clock.setTime(point.t);
    app.device.location.emitFix({ ...point, timestampMs: point.t - 1024 * 7 * DAY_MS });
  }
  await app.services.tracking.stopRide();
  await app.services.tracking.saveRide();
  await app.services.uploadQueue.processQueue();
  expect((await user.getJson('/me/stats')).monthTotals.km).toBeCloseTo(3, 1);
});

test('R11: a retry after a lost response stores one journey', async () => {
  const { app, user } = await launchSignedInApp(api);
  api.switches.interceptRequest = dropResponse;
  await app.recordAndSaveRide(4);
  expect(await app.listJourneys(user)).toMatchObject([{ status: 'pending_upload' }]);

  api.switches.interceptRequest = null;
  expect((await user.getJson('/journeys')).journeys).toHaveLength(1);
  await app.services.uploadQueue.retryNow();
  expect(await app.listJourneys(user)).toMatchObject([{ status: 'synced' }]);
  expect((await user.getJson('/me/stats')).monthTotals).toMatchObject({
    km: expect.closeTo(4, 1),
    journeyCount: 1,
  });
});

test('a failed save keeps the summary, and a second save uploads the ride', async () => {
  const { app } = await launchSignedInApp(api);
  render(<App runtime={app} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Start ride' }));
  await screen.findByTestId('live-ride-screen');
  await act(() => app.simulator.simulateRide({ distanceMeters: 1000 }));
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await screen.findByTestId('ride-summary-screen');

  app.device.database.isDiskFull = true;
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/free storage/);
  app.device.database.isDiskFull = false;
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  await act(() => app.device.connectivity.waitUntilIdle());
});
