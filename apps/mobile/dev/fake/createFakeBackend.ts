import { ROW_TYPES } from '@tsuyanote/shared';

import type { Backend, SessionCalls } from '../../src/api/Backend';
import { BackendError, type FailureCode } from '../../src/api/BackendError';
import { FakeAccounts, type FakeEnvironment } from './FakeAccounts';
import type { FakeImage, FakeSalon } from './FakeSalon';

export type FakeBackend = Backend & {
  accounts: FakeAccounts;
  /** Makes every call reject with `code`; null restores normal behaviour. */
  forceFailure(code: FailureCode | null): void;
};

export function createFakeBackend(
  environment: FakeEnvironment & {
    readImage: (uri: string) => Promise<FakeImage>;
  },
): FakeBackend {
  const accounts = new FakeAccounts(environment);
  let forcedFailure: FailureCode | null = null;

  const wrapHandler =
    <Args extends unknown[], Result>(
      handle: (...args: Args) => Result | Promise<Result>,
    ) =>
    async (...args: Args): Promise<Result> => {
      if (forcedFailure) throw new BackendError(forcedFailure);
      return handle(...args);
    };

  function withToken(token: string): SessionCalls {
    const getSalon = (): FakeSalon => accounts.getSalon(token);
    return {
      pull: wrapHandler((since) => getSalon().pull(since)),
      putClient: wrapHandler((row) => getSalon().putClient(row)),
      putBooking: wrapHandler((row) => getSalon().putBooking(row)),
      putPhoto: wrapHandler((row) => getSalon().putPhoto(row)),
      putProfile: wrapHandler((preferences) =>
        getSalon().putProfile(preferences),
      ),
      deleteRow: wrapHandler(({ type, id }, at) =>
        getSalon().deleteRow({ type, id }, at),
      ),
      uploadMedia: wrapHandler(async (uri) =>
        getSalon().addFile(
          environment.generateId(),
          await environment.readImage(uri),
        ),
      ),
      deleteMedia: wrapHandler((fileId) => getSalon().deleteFile(fileId)),
      downloadMedia: wrapHandler((fileId) => {
        const image = getSalon().files.get(fileId);
        if (!image) throw new BackendError('not_found');
        return image.bytes;
      }),
      signOut: wrapHandler(() => accounts.revokeToken(token)),
      deleteAccountStep: wrapHandler((step) => {
        getSalon().deleteAllRows(step === 'media' ? ['photo'] : ROW_TYPES);
        if (step === 'account') accounts.deleteAccount(getSalon());
      }),
    };
  }

  return {
    signUp: wrapHandler((body) => accounts.signUp(body)),
    verify: wrapHandler((body) => accounts.verify(body)),
    resendCode: wrapHandler((body) => accounts.resendCode(body)),
    signIn: wrapHandler((body) => accounts.signIn(body)),
    requestReset: wrapHandler((body) => accounts.requestReset(body)),
    confirmReset: wrapHandler((body) => accounts.confirmReset(body)),
    withToken,
    isHealthy: async () => forcedFailure === null,
    getClockOffsetMs: () => 0,
    accounts,
    forceFailure(code) {
      forcedFailure = code;
    },
  };
}
