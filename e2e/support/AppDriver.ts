import { expect } from '@playwright/test';

import { PASSWORD } from '../../apps/api/test/support/apiClient.ts';
import { TRANSLATIONS } from './translations.ts';

/** Page object for the app in one browser profile. */
export class AppDriver {
  /** The translations of the displayed locale. */
  strings = TRANSLATIONS.ja;
  /** Console errors, uncaught exceptions and requests to other hosts. */
  errors = [];

  constructor(page, servers) {
    this.page = page;
    this.servers = servers;
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs every 4xx, 5xx or offline request itself.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkLog)
        this.errors.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (
        protocol.startsWith('http') &&
        ![servers.url, servers.appUrl].includes(origin)
      )
        this.errors.push(`Unexpected request to ${origin}`);
    });
  }

  static async launch(context, servers, now = undefined) {
    await context.addInitScript(
      (url) => (globalThis.apiUrlUnderTest = url),
      servers.url,
    );
    if (now) await context.clock.install({ time: new Date(now) });
    const app = new AppDriver(await context.newPage(), servers);
    await app.openPath('/');
    return app;
  }

  getByRole = (role, name, parent = this.page) =>
    parent.getByRole(role, { name, exact: true });
  // A modal is last in the DOM, so `last` prefers it to a button with the same name behind it.
  getButton = (name) => this.getByRole('button', name).last();
  getField = (label) => this.getByRole('textbox', label);
  getPicker = (label) => this.getButton(new RegExp(`^${label}: `));
  getText = (text) =>
    this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));

  expectText = (text) => expect(this.getText(text).first()).toBeVisible();
  expectNoText = (text) => expect(this.getText(text)).toHaveCount(0);
  expectButton = (name) => expect(this.getButton(name)).toBeVisible();

  openPath = (path) => this.page.goto(this.servers.appUrl + path);
  openTab = (key) => this.getByRole('tab', this.strings.tabs[key]).click();
  tapButton = (name) => this.getButton(name).click();
  selectOption = (name) => this.getByRole('radio', name).last().click();
  searchClients = (query) =>
    this.page.getByRole('searchbox').last().fill(query);
  goBack = () => this.tapButton(this.strings.common.back);
  saveForm = () => this.tapButton(this.strings.common.save);
  setOffline = (isOffline) => this.page.context().setOffline(isOffline);

  async switchToEnglish() {
    await this.tapButton('English');
    this.strings = TRANSLATIONS.en;
  }

  async submitSignIn({ email }, password = PASSWORD) {
    await this.getField(this.strings.account.email).fill(email);
    await this.getField(this.strings.account.password).fill(password);
    await this.tapButton(this.strings.account.signIn);
  }

  /** Resolves on the calendar, after the first sync has applied the account's `locale`. */
  async signIn(account, locale = 'en') {
    await this.submitSignIn(account);
    this.strings = TRANSLATIONS[locale];
    await this.expectButton(this.strings.booking.new);
  }

  async submitSignUp(email) {
    const { account } = this.strings;
    await this.tapButton(account.signUp);
    await this.expectText(account.signUpMessage);
    await this.getField(account.email).fill(email);
    await this.getField(account.password).fill(PASSWORD);
    await this.tapButton(account.sendCode);
    await this.expectText(account.codeTitle);
  }

  async submitCode(code) {
    await this.getField(this.strings.account.code).fill(code);
    await this.tapButton(this.strings.account.verify);
  }

  async openClient(name) {
    await this.openTab('clients');
    await this.page.getByRole('searchbox').waitFor();
    await this.tapButton(new RegExp(name));
    await this.expectText(this.strings.client.history);
  }

  async fillClientForm(fields) {
    for (const [key, text] of Object.entries(fields))
      await this.getField(this.strings.client[key]).fill(text);
  }

  /** Starts and ends on Client Detail. */
  async editClient(fields) {
    await this.tapButton(this.strings.common.edit);
    await this.fillClientForm(fields);
    await this.saveForm();
    await this.expectText(this.strings.client.history);
  }

  async setStartHour(hour) {
    await this.getPicker(this.strings.booking.start).click();
    await this.selectOption(hour);
    await this.tapButton(this.strings.common.done);
  }

  async pickFile(buffer, mimeType = 'image/jpeg') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(this.strings.photo.choose);
    await (await fileChooser).setFiles({ name: 'picked', mimeType, buffer });
  }

  tapSlotButton = (action, kind) =>
    this.tapButton(
      this.strings.photo[action].replace('{{slot}}', this.strings.photo[kind]),
    );

  async attachPhoto(kind, buffer, mimeType = undefined) {
    await this.tapSlotButton('addTo', kind);
    await this.pickFile(buffer, mimeType);
    await this.expectPhoto(kind);
  }

  getPhoto = (kind) => this.getByRole('img', this.strings.photo[kind]).last();
  getPhotoWidth = (kind) =>
    this.getPhoto(kind).evaluate((image) => image.naturalWidth);
  expectPhoto = (kind) =>
    expect.poll(() => this.getPhotoWidth(kind)).toBeGreaterThan(0);

  /** Simulates a reconnect, which runs the sync loop. */
  async triggerSync() {
    await this.setOffline(true);
    await this.page.waitForFunction(() => !navigator.onLine);
    await this.setOffline(false);
  }
}
