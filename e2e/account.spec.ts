import { generateEmail } from '../apps/api/test/support/apiClient.ts';
import { listStoredKeys } from './support/browserStorage.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests } from './support/network.ts';

test.describe('signed out', () => {
  let app;

  test.beforeEach(async ({ launchApp }) => {
    app = await launchApp();
    await app.switchToEnglish();
  });

  test('the language survives a restart', async () => {
    await expect
      .poll(() => listStoredKeys(app.page))
      .toContain('device/locale');
    await app.page.reload();
    await app.expectButton('Sign in');
  });

  test('signing in offline reports no connection', async ({ account }) => {
    await app.setOffline(true);
    await app.submitSignIn(account);
    await app.expectText('No connection');
  });

  test('a 5xx offers a retry', async ({ account }) => {
    await failRequests(app, '/auth/login', { times: 1 });
    await app.submitSignIn(account);
    await app.tapButton('Retry');
    await app.expectButton('New booking');
  });

  test('a request times out after 15 seconds', async ({ account }) => {
    await app.page.route(/\/auth\/login/, () => undefined);
    await app.submitSignIn(account);
    await expect(app.getText("The server didn't answer")).toBeVisible({
      timeout: 40_000,
    });
  });

  test('a rate limit reports the wait', async () => {
    await app.submitSignUp(generateEmail());
    await app.goBack();
    await app.tapButton('Send the code');
    await app.expectText('Too many tries. Try again in 1 min');
  });

  test('an expired code can be replaced by a resent one', async ({
    servers,
  }) => {
    const email = generateEmail();
    await app.submitSignUp(email);
    await servers.runSql(
      "update verification_codes set expires_at = now() - interval '1 second'",
    );
    await app.submitCode(servers.mailbox.getLatestCode(email));
    await app.expectText('The code is wrong or has expired');

    await servers.expireResendCooldown();
    await app.page.clock.fastForward('01:01');
    await app.tapButton('Send a new code');
    await app.expectText('A new code is on its way');
    await app.submitCode(servers.mailbox.getLatestCode(email));
    await app.expectButton('New booking');
  });

  test('a password reset signs in', async ({ account, servers }) => {
    await app.tapButton('Forgot your password?');
    await app.expectText('Reset password');
    await app
      .getField('E-mail address')
      .fill(` ${account.email.toUpperCase()}`);
    await app.tapButton('Send the code');
    await app.getField('New password').fill('new password');
    await app
      .getField('Code')
      .fill(servers.mailbox.getLatestCode(account.email));
    await app.tapButton('Reset and sign in');
    await app.expectButton('New booking');
  });

  test('a deep link opens Welcome', async () => {
    await app.openPath('/client/edit');
    await app.expectButton('Sign in');
  });

  test('an unknown route leads back to Welcome', async () => {
    await app.openPath('/unknown');
    await app.tapButton('Go to the start');
    await app.expectButton('Sign in');
  });
});

test.describe('account deletion', () => {
  test('requires the word DELETE', async ({ launchSignedIn }) => {
    const app = await launchSignedIn({ path: '/delete-account' });
    await app.tapButton('Delete for good');
    await app.expectText('Type the word DELETE');
  });

  test('resumes from the banner after a failure and a restart', async ({
    launchSignedIn,
  }) => {
    const app = await launchSignedIn({ path: '/delete-account' });
    await failRequests(app, '/account/data', { times: 1 });
    await app.getField('Type DELETE to confirm').fill('DELETE');
    await app.tapButton('Delete for good');
    await app.expectText('The server had a problem');
    await app.openPath('/');
    await app.tapButton(/partly deleted/);
    await app.tapButton('Finish deleting');
    await app.expectButton('Sign in');
  });

  test('wipes another device, including its cached photos', async ({
    account,
    launchSignedIn,
  }) => {
    const { client } = await account.addClientTree();
    const app = await launchSignedIn({ path: `/client/${client.id}` });
    await app.expectPhoto('result');
    await account.sendRequest('delete', '/auth/account');
    await app.triggerSync();
    await app.expectButton('Sign in');
    expect(await listStoredKeys(app.page)).toEqual(['device/locale']);
  });
});
