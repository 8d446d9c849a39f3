import { seedDemoData } from '@goodspoke/dev/demo/seedDemoData';
import { TEST_LOGINS } from '@goodspoke/dev/protocol';
import { createTestUser } from '../../support/testUsers';

async function visitMonths({ phone, captureScene }) {
  await phone.pressButton(/^All months/);
  await captureScene('months', 'January 2027');
  await phone.pressButton('Plan another month');
  await captureScene('month-picker', /^Dec$/);
  await phone.selectOption('June 2027');
  await captureScene('month', 'Add a prize');
  await phone.pressButton('Edit challenge');
  await captureScene('challenge-editor', 'Charity name');
  await phone.fillField('Target (km)', '4000');
  await phone.pressButton('Close');
  await captureScene('unsaved-changes-dialog', 'Discard your changes?');
  await phone.confirmDialog();
  await phone.getByTestId('admin-month-top20-list').getByRole('button').first().click();
  await captureScene('prize-editor', 'Edit prize');
  await phone.pressButton('Delete prize');
  await captureScene('prize-deletion-dialog', 'Delete this prize?');
  await phone.pressButtons('Cancel', 'Close', 'Back', /^May 2027/, 'Record payment');
  await captureScene('payment-editor', 'Payment reference');
  await phone.pressButton(/^Date paid/);
  await captureScene('date-picker', /^30$/);
  await phone.pressButtons('Cancel', 'Close', 'Back', 'Back');
}

async function visitDraw({ phone, captureScene }) {
  await phone.pressButton(/^Run the Top 20 draw/);
  await captureScene('draw', 'riders in the draw');
  await phone.pressButton('Run the draw');
  await captureScene('draw-dialog', 'A draw can only be run once');
  await phone.confirmDialog();
  await captureScene('draw-result', 'Winners were picked');
  await phone.getButton('Redraw').first().click();
  await captureScene('redraw', 'Pick a new winner');
  await phone.pressButtons('Close', 'Back');
}

async function visitModeration({ phone, captureScene }) {
  await phone.pressButton(/^Riders/);
  await captureScene('riders', 'Anneka');
  await phone.pressButton(/^Ash/);
  await captureScene('rider-detail', 'Unusually fast');
  await phone.pressButton('Rename rider');
  await captureScene('rider-rename', 'Save name');
  await phone.pressButtons('Close', /Unusually fast/);
  await captureScene('ride-detail', 'Average speed');
  await phone.pressButtons('Reject this ride', 'Reject ride');
  await captureScene('ride-rejection', 'be blank');
  await phone.pressButtons('Close', 'Back', 'Back', 'Back', /^Teams/);
  await captureScene('teams', 'Cake Stop Club');
  await phone.pressButton(/^Cake Stop Club/);
  await captureScene('team-rename', 'Save name');
  await phone.pressButtons('Close', 'Back');
}

async function visitGuideEditor({ phone, captureScene }) {
  await phone.pressButton(/^Guide/);
  await captureScene('guide', 'Cowes to Newport');
  await phone.getByTestId('guide-entry-card').first().click();
  await captureScene('guide-editor', 'Change photo');
  await phone.selectOption('Preview');
  await captureScene('guide-editor-preview', 'Change photo');
  await phone.pressButton('Delete entry');
  await captureScene('guide-deletion-dialog', 'Delete this entry?');
  await phone.pressButtons('Cancel', 'Close', 'Back');
}

async function visitRecords({ phone, captureScene }) {
  await phone.pressButton(/^Funder report/);
  await captureScene('report', 'All months together');
  await phone.pressButtons('Back', /^Audit log/);
  await captureScene('audit-log', 'ran the Top 20 draw');
}

export const ADMIN_SCENARIO = {
  name: 'admin',
  async seedData(api, demoOptions) {
    await seedDemoData(api.dependencies, demoOptions);
    const flaggedUser = await createTestUser(api, { displayName: 'Ash', email: 'ash@example.org' });
    await flaggedUser.uploadJourney(45, { speedMs: 12 });
  },
  async visitScenes(context) {
    const { phone, captureScene } = context;
    await phone.signIn({ authSubject: TEST_LOGINS.organiser });
    await phone.openMoreItem('Admin');
    await captureScene('home', 'To do');
    await visitMonths(context);
    await visitDraw(context);
    await visitModeration(context);
    await visitGuideEditor(context);
    await visitRecords(context);
  },
};
