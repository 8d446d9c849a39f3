import { expect } from '@playwright/test';

/** Drives the app in one browser context. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Calls a PhoneSimulator method in the page. */
  async callSimulator(methodName, ...values) {
    await this.page.waitForFunction(() => window.simulator);
    return this.page.evaluate(
      ([name, methodArguments]) => window.simulator[name](...methodArguments),
      [methodName, values],
    );
  }

  async signIn(user) {
    await this.callSimulator('signIn', user.authSubject);
    await expect(this.getByTestId('dashboard-month-distance-text')).toBeVisible();
  }

  async relaunchApp() {
    await this.page.evaluate(() => window.simulator.device.saveDatabase());
    await this.page.reload();
    await this.page.waitForFunction(() => window.simulator);
  }

  setAirplaneMode(isAirplaneMode) {
    return this.callSimulator('updateSettings', { isAirplaneMode });
  }

  listNotifications() {
    return this.page.evaluate(() => window.simulator.device.notifier.notifications);
  }

  /** Inactive tabs and covered screens stay in the DOM. */
  filterActive(locator) {
    return locator.and(this.page.locator(':visible:not([aria-hidden="true"] *):not([inert] *)'));
  }

  getByTestId(testId) {
    return this.filterActive(this.page.getByTestId(testId));
  }

  getByText(text, options = {}) {
    return this.filterActive(this.page.getByText(text, options));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  async pressButtons(...names) {
    for (const name of names) await this.pressButton(name);
  }

  confirmDialog() {
    return this.page.getByTestId('dialog-confirm-button').click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(name, text) {
    return this.page.getByRole('textbox', { name }).fill(text);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async openMoreItem(name) {
    await this.openTab('More');
    await this.pressButton(new RegExp(`^${name}`));
  }

  /** Records a manual ride from the Dashboard, up to its summary. */
  async recordRide(rideOptions) {
    await this.pressButton('Start ride');
    await expect(this.getByTestId('live-ride-screen')).toBeVisible();
    await this.callSimulator('simulateRide', rideOptions);
    await this.pressButton('Stop');
    await expect(this.getByTestId('ride-summary-screen')).toBeVisible();
  }

  async recordAndSaveRide(km) {
    await this.recordRide({ distanceMeters: km * 1000 });
    await this.pressButton('Save');
    await expect(this.getByTestId('dashboard-screen')).toBeVisible();
  }
}
