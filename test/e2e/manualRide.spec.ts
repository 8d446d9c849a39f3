import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { DAY_MS } from '@goodspoke/core';
import { TEST_START_TIME_MS } from '../support/testTime';
import { expect, test } from './fixtures';

test('acceptance check 2: manual ride on the trail', async ({ phone, rider }) => {
  await phone.recordRide({ distanceMeters: 3000 });
  await expect(phone.getByTestId('journey-trail-distance-text')).toHaveText('3.0');
  await expect(phone.getByText('£0.90')).toBeVisible();
  await phone.pressButton('Save');

  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('3.0 km');
  await phone.openMoreItem('History');
  await expect(phone.getByTestId('history-journey-card')).toHaveText(/Synced.*3\.0\skm/);
  expect((await rider.getJson('/me/stats')).monthTotals.km).toBeCloseTo(3, 1);
});

test('acceptance check 3: ride off the trail', async ({ phone, rider }) => {
  await phone.recordRide({ distanceMeters: 5000, startMeters: 1000, eastOffsetMeters: -500 });
  await expect(phone.getByTestId('journey-trail-distance-text')).toHaveText('0.0');
  await expect(phone.getByText('Not counted: 5.0 km off the trail')).toBeVisible();
  await phone.pressButton('Save');

  await phone.openMoreItem('History');
  await expect(phone.getByTestId('history-journey-card')).toContainText('Not on the trail');
  expect((await rider.getJson('/journeys')).journeys).toEqual([]);
});

test('acceptance check 4: vehicle speed', async ({ phone, rider }) => {
  await phone.pressButton('Start ride');
  await expect(phone.getByTestId('live-ride-status-text')).toHaveText('Waiting for GPS');
  await phone.callSimulator('simulateRide', { distanceMeters: 2000 });
  await expect(phone.getByTestId('live-ride-status-text')).toHaveText('On the trail');
  await phone.callSimulator('simulateRide', { distanceMeters: 3000, speedMs: 25 });
  await phone.pressButton('Stop');

  await expect(phone.getByTestId('journey-trail-distance-text')).toHaveText('2.0');
  await expect(phone.getByText('Not counted: 3.0 km too fast for a bike')).toBeVisible();
  await phone.pressButton('Save');
  await expect
    .poll(async () => (await rider.getJson('/me/stats')).monthTotals.km)
    .toBeCloseTo(2, 1);
});

test('acceptance check 12: delete journey', async ({ phone, rider }) => {
  await rider.uploadJourney(2);
  await phone.callSimulator('resumeApp');
  await phone.recordAndSaveRide(4);
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('6.0 km');
  await phone.openTab('Stats');
  await expect(phone.getByTestId('stats-month-distance-text')).toHaveText('6.0 km');
  await expect(phone.getByTestId('stats-all-time-distance-text')).toHaveText('6.0 km');

  await phone.openMoreItem('History');
  await phone.getByTestId('history-journey-card').first().click();
  await phone.pressButton('Delete ride');
  await phone.confirmDialog();
  await expect(phone.getByTestId('history-journey-card')).toHaveCount(1);
  await phone.pressButton('Back');
  await phone.openTab('Dashboard');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('2.0 km');
  await phone.openTab('Stats');
  await expect(phone.getByTestId('stats-month-distance-text')).toHaveText('2.0 km');
  await expect(phone.getByTestId('stats-all-time-distance-text')).toHaveText('2.0 km');
});

test('a discarded ride is neither stored nor uploaded', async ({ phone, rider }) => {
  await phone.recordRide({ distanceMeters: 1000 });
  await phone.pressButton('Discard');
  await phone.confirmDialog();
  await phone.openMoreItem('History');
  await expect(phone.getByText('No rides yet')).toBeVisible();
  expect((await rider.getJson('/journeys')).journeys).toEqual([]);
});

test('History pages back to the oldest journey on a new phone', async ({ phone, rider }) => {
  for (let dayCount = 1; dayCount <= 110; dayCount++) {
    const upload = buildJourneyUpload(TEST_START_TIME_MS - dayCount * DAY_MS, {
      distanceMeters: dayCount === 110 ? 9000 : 1000,
    });
    await rider.post('/journeys', upload).expect(201);
  }
  await phone.openMoreItem('History');
  await expect(async () => {
    await phone.getByTestId('history-journey-card').last().scrollIntoViewIfNeeded();
    expect(await phone.getByTestId('history-journey-card').last().textContent()).toMatch(
      /9\.0\skm/,
    );
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('a dialog ignores a press that arrives as it opens', async ({ phone, rider }) => {
  await phone.recordRide({ distanceMeters: 1000 });
  await phone.page.evaluate(() => {
    new window.MutationObserver((_mutations, observer) => {
      const button = document.querySelector('[data-testid="dialog-confirm-button"]');
      button?.click();
      if (button) observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await phone.pressButton('Discard');
  await phone.pressButton('Keep ride');
  await phone.pressButton('Save');
  await expect(phone.getByTestId('entry-top20-badge')).toHaveText('Top 20');
  expect((await rider.getJson('/journeys')).journeys).toHaveLength(1);
});

test('a split ride credits only the parts that reach the minimum', async ({ phone, rider }) => {
  await phone.pressButton('Start ride');
  await expect(phone.getByTestId('live-ride-screen')).toBeVisible();
  await phone.callSimulator('simulateRide', { distanceMeters: 2000 });
  await phone.callSimulator('advanceTime', DAY_MS);
  await phone.callSimulator('simulateRide', { distanceMeters: 300 });
  await phone.pressButton('Stop');
  await expect(phone.getByText('saved as 2 rides')).toBeVisible();
  await expect(phone.getByTestId('journey-trail-distance-text')).toHaveText('2.0');
  await expect(phone.getByText('0.3 km in a part too short to count')).toBeVisible();
  await phone.pressButton('Save');
  await expect
    .poll(async () => (await rider.getJson('/me/stats')).monthTotals.km)
    .toBeCloseTo(2, 1);
});

test('a pending ride shows its deadline, and then that it arrived late', async ({
  phone,
  rider,
}) => {
  await phone.setAirplaneMode(true);
  await phone.recordAndSaveRide(1);
  await phone.openMoreItem('History');
  await phone.getByTestId('history-journey-card').click();
  await expect(phone.getByText('Connect by 3 July 2027')).toBeVisible();
  await phone.callSimulator('advancePastMonthClose');
  await expect(phone.getByText('June 2027 has closed')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getByText('arrived after June 2027 closed')).toBeVisible();
  expect((await rider.getJson('/me/stats')).totalsByMonth).toEqual([]);
});

test('a ride rejected for overlap counts after the other is deleted, also offline', async ({
  api,
  phone,
  rider,
}) => {
  const shortUpload = buildJourneyUpload(api.clock.getTimeMs() + 300_000, { distanceMeters: 800 });
  await rider.post('/journeys', shortUpload).expect(201);
  await phone.recordAndSaveRide(4);
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('0.8 km');
  await phone.openMoreItem('History');
  const getCard = (hasText) => phone.getByTestId('history-journey-card').filter({ hasText });

  await getCard('Synced').click();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Delete ride');
  await phone.confirmDialog();
  await getCard('Overlaps another ride').click();
  await phone.pressButton('Upload again');
  await expect(getCard('Waiting to upload')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Dashboard');
  await expect(phone.getByText('Totals will update once you’re connected')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('4.0 km');
  expect((await rider.getJson('/journeys')).journeys).toHaveLength(1);
});
