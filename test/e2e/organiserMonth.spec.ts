import { createDrawOrganiser } from '../support/testPrizes';
import { createTestChallenge } from '../support/testChallenge';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

test('an organiser runs a whole month through the screens', async ({
  api,
  openPhone,
  phone: riderPhone,
  rider,
}) => {
  const organiser = await createDrawOrganiser(api);
  const secondRider = await createTestUser(api, { displayName: 'Wren' });
  const driver = await createTestUser(api, { displayName: 'Speedy' });
  const phone = await openPhone();
  await phone.signIn(organiser);
  const listSubjects = ({ email }) =>
    api.inbox.messages.filter(({ to }) => to === email).map(({ subject }) => subject);
  const waitForWinnerMail = (user) =>
    expect.poll(() => listSubjects(user)).toContain('You’ve won a Goodspoke prize: Bike service');

  await test.step('set up the challenge and a prize', async () => {
    await phone.openMoreItem('Admin');
    await phone.pressButton(/^Set the June target/);
    await phone.fillField('Target (km)', '15');
    await phone.fillField('Rate per km', '£2.50');
    await expect(phone.getByTestId('admin-challenge-editor-donation-text')).toHaveText('£37.50');
    await phone.fillField('Charity name', 'Harbour Hospice');
    await phone.pressButton('Save challenge');
    await phone.pressButton(/^Add a prize for June.*Top 20/);
    await phone.fillField('Prize', 'Bike service');
    await phone.pressButton('Save prize');
    await expect(phone.getByTestId('admin-home-task-list')).not.toContainText('June target');
  });

  await test.step('ride and reach the target', async () => {
    await secondRider.uploadJourney(12);
    await driver.uploadJourney(2, { speedMs: 12 });
    await riderPhone.callSimulator('resumeApp');
    await riderPhone.recordAndSaveRide(4);
    await riderPhone.openMoreItem('Prizes');
    await expect(riderPhone.getByTestId('prizes-top20-card')).toContainText('Bike service');
    await expect(riderPhone.getByTestId('entry-min10km-badge')).toHaveText(/6\.0\skm to go/);
    await expect(riderPhone.getByTestId('prizes-deadline-text')).toHaveText(/30 June.*3 July/);
  });

  await test.step('reject a flagged ride from the pool preview', async () => {
    await phone.pressButton(/^June 2027/);
    await expect(phone.getByTestId('admin-month-donation-card')).toContainText('Target reached');
    await phone
      .getButton(/^See who’s in the draw/)
      .first()
      .click();
    await expect(phone.getByText('This draw opens on 4 July 2027')).toBeVisible();
    await expect(phone.getButton('Run the draw')).toBeDisabled();
    await phone.selectOption('Unusual speed (1)');
    await expect(phone.getByTestId('admin-draw-entrant-card')).toHaveText([/Speedy/]);
    await phone.getByTestId('admin-draw-entrant-card').click();
    await phone.getByTestId('admin-rider-journey-card').click();
    await phone.pressButton('Reject this ride');
    await phone.fillField('Reason', 'Recorded in a car');
    await phone.pressButton('Reject ride');
    await expect(phone.getByTestId('admin-journey-detail-screen')).toBeVisible();
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await expect(phone.getByTestId('admin-draw-entrant-card')).toHaveText([/Wren/, /Robin/]);
  });

  const winnerText = phone.getByTestId('admin-draw-winner-text');
  await test.step('close the month and run the draw', async () => {
    api.clock.setTime('2027-07-05T09:00:00Z');
    await phone.relaunchApp();
    await phone.openMoreItem('Admin');
    await phone.pressButton(/^Run the Top 20 draw/);
    await phone.pressButton('Run the draw');
    await phone.confirmDialog();
    await expect(winnerText).toHaveText(/^(Robin|Wren)$/);
  });

  async function checkWinner(winner) {
    await expect(winnerText).toHaveText(winner.displayName);
    await expect(phone.getByText(winner.email)).toBeVisible();
    await waitForWinnerMail(winner);
    await riderPhone.callSimulator('resumeApp');
    const isOwnWin = winner === rider;
    await expect(riderPhone.getByTestId('prizes-winner-row')).toContainText(
      isOwnWin ? 'Robin (you)' : 'Wren',
    );
    await expect(riderPhone.getByTestId('prizes-own-win-card')).toHaveCount(isOwnWin ? 1 : 0);
  }

  await test.step('e-mail the winner, then redraw', async () => {
    const [firstWinner, secondWinner] =
      (await winnerText.textContent()) === 'Robin' ? [rider, secondRider] : [secondRider, rider];
    await checkWinner(firstWinner);
    await phone.pressButton('Redraw');
    await phone.fillField('Reason', 'Declined the prize');
    await phone.pressButton('Pick a new winner');
    await checkWinner(secondWinner);
    await expect(phone.getByTestId('admin-draw-prize-card')).toHaveText(
      new RegExp(`Previously won by ${firstWinner.displayName}.*Morgan.*Declined the prize`),
    );
    await phone.pressButton('Back');
  });

  await test.step('record the donation', async () => {
    await phone.pressButton(/^Record the June donation/);
    await phone.pressButton('Date paid: 5 July 2027');
    await expect(
      phone.page.getByRole('radio', { name: '6 July 2027', exact: true }),
    ).toBeDisabled();
    await phone.pressButton('Previous month');
    await phone.selectOption('30 June 2027');
    await phone.fillField('Payment reference', 'BACS 42');
    await phone.pressButton('Save payment');
    await phone.pressButton(/^June 2027/);
    await expect(phone.getByText('£37.50 paid on 30 June 2027. Reference: BACS 42')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('get the report', async () => {
    await phone.pressButton(/^Funder report/);
    await phone.pressButton('E-mail me the report');
    await expect
      .poll(() => api.inbox.messages.flatMap(({ attachments }) => attachments)[0]?.content ?? '')
      .toContain('37.5');
  });
});

test('a picked month starts from the latest challenge, and its prizes can be edited', async ({
  api,
  phone,
}) => {
  const organiser = await createDrawOrganiser(api);
  await createTestChallenge(api);
  await organiser.createPrize({ month: '2028-02' });
  await phone.signIn(organiser);
  await phone.openMoreItem('Admin');
  await phone.pressButton(/^All months/);
  await phone.pressButton('Plan another month');
  await phone.pressButton('Next year');
  await phone.selectOption('February 2028');
  await phone.pressButton('Set the target');
  await expect(phone.getByText('Copied from June 2027')).toBeVisible();
  await phone.fillField('Target (km)', '6,000');
  await phone.pressButton('Close');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save challenge');
  await expect(phone.getByTestId('admin-month-donation-card')).toContainText('£600');

  await phone.pressButton(/^Full bike service/);
  await phone.selectOption('10 km draw');
  await phone.pressButton('Save prize');
  await expect(phone.getByTestId('admin-month-min10km-list')).toContainText('Full bike service');
  await phone.pressButton(/^Full bike service/);
  await phone.fillField('Prize', 'Unsaved title');
  await phone.pressButton('Delete prize');
  await phone.confirmDialog();
  await expect(phone.getByTestId('admin-month-min10km-list')).not.toContainText('Full bike');
});
