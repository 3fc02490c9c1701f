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
    const salon = (): FakeSalon => accounts.getSalon(token);
    return {
      pull: wrapHandler((since) => salon().pull(since)),
      putClient: wrapHandler((row) => salon().putClient(row)),
      putBooking: wrapHandler((row) => salon().putBooking(row)),
      putPhoto: wrapHandler((row) => salon().putPhoto(row)),
      putProfile: wrapHandler((preferences) => salon().putProfile(preferences)),
      deleteRow: wrapHandler(({ type, id }, at) =>
        salon().deleteRow({ type, id }, at),
      ),
      uploadMedia: wrapHandler(async (uri) =>
        salon().addFile(
          environment.generateId(),
          await environment.readImage(uri),
        ),
      ),
      deleteMedia: wrapHandler((fileId) => salon().deleteFile(fileId)),
      downloadMedia: wrapHandler((fileId) => {
        const image = salon().files.get(fileId);
        if (!image) throw new BackendError('not_found');
        return image.bytes;
      }),
      signOut: wrapHandler(() => accounts.revokeToken(token)),
      deleteAccountStep: wrapHandler((step) => {
        salon().deleteAllRows(step === 'media' ? ['photo'] : ROW_TYPES);
        if (step === 'account') accounts.deleteAccount(salon());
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
