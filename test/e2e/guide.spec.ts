import { MAX_IMAGE_FILE_BYTES } from '@goodspoke/core';
import { createTestEntry } from '../support/testGuide';
import { createPlainImage, createTruncatedImage } from '../support/testImages';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

async function openGuideEditor(phone, admin) {
  await phone.signIn(admin);
  await phone.openMoreItem('Admin');
  await phone.pressButton(/^Guide/);
}

async function choosePhoto(phone, buffer) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getByTestId('guide-editor-photo-button').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('an entry added with a photo is readable offline after a relaunch', async ({
  api,
  phone,
  openPhone,
}) => {
  await openGuideEditor(phone, await createTestUser(api, { role: 'admin' }));
  await phone.pressButton('Add an entry');
  await phone.selectOption('Wildlife');
  await phone.fillField('Title', 'Herons');
  await phone.fillField('Text', 'Look **down** from the bridge. '.repeat(4));
  await choosePhoto(phone, await createPlainImage(1800, 1200).jpeg().toBuffer());
  await expect(phone.getButton('Remove photo')).toBeEnabled();
  await phone.selectOption('Preview');
  await expect(phone.getByTestId('guide-editor-preview-card')).toContainText(
    'Look down from the bridge.',
  );
  await phone.pressButton('Save entry');
  await expect(phone.getByTestId('guide-entry-card')).toContainText('Herons');

  const riderPhone = await openPhone();
  await Promise.all([
    riderPhone.page.waitForResponse('**/images/*'),
    riderPhone.signIn(await createTestUser(api)),
  ]);
  await riderPhone.page.evaluate(() => window.simulator.device.connectivity.waitUntilIdle());
  await riderPhone.setAirplaneMode(true);
  await riderPhone.relaunchApp();
  await riderPhone.openTab('Guide');
  await expect(riderPhone.getByTestId('offline-notice')).toContainText('Offline. Last updated');
  await riderPhone.selectOption('Wildlife');
  await riderPhone.pressButton(/^Herons/);
  await expect(riderPhone.getByTestId('guide-entry-screen')).toContainText(
    'Look down from the bridge.',
  );
  await expect(riderPhone.getByText('from the bridge.').last()).toBeInViewport();
  const image = riderPhone.page.getByTestId('guide-full-image').locator('img').last();
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
});

test('the editor keeps its text through refused photos and a failed save, then reorders and deletes', async ({
  api,
  phone,
}) => {
  const admin = await createTestUser(api, { role: 'admin' });
  await createTestEntry(admin, { title: 'Ferries' });
  await createTestEntry(admin, { title: 'Parking' });
  await openGuideEditor(phone, admin);
  await phone.pressButton(/^Parking/);
  await phone.fillField('Text', 'Free at Shide.');

  await choosePhoto(phone, await createTruncatedImage('jpeg'));
  await expect(phone.getByText('That photo is damaged or incomplete')).toBeVisible();
  await choosePhoto(phone, Buffer.alloc(MAX_IMAGE_FILE_BYTES + 1));
  await expect(phone.getByText('Choose one of up to 15 MB')).toBeVisible();
  await phone.pressButton('Close');
  await phone.pressButton('Keep editing');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Save entry');
  await expect(phone.getByText('Check your connection')).toBeVisible();
  await phone.setAirplaneMode(false);
  await phone.pressButton('Save entry');

  const cards = phone.getByTestId('guide-entry-card');
  await expect(cards).toContainText(['Ferries', 'Free at Shide.']);
  await phone.pressButton('Move Parking up');
  await expect(cards).toContainText(['Parking', 'Ferries']);
  await phone.pressButton(/^Ferries/);
  await phone.fillField('Title', 'Unsaved title');
  await phone.pressButton('Delete entry');
  await phone.confirmDialog();
  await expect(cards).toHaveText([/Parking/]);
});
