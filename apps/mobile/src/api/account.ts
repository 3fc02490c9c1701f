import type { AccountCalls, DeletionStep } from './Backend';
import type { Transport } from './Transport';

const STEP_URLS: Record<DeletionStep, string> = {
  media: '/account/media',
  data: '/account/data',
  account: '/auth/account',
};

export function createAccountCalls(
  transport: Transport,
  token: string,
): AccountCalls {
  return {
    signOut: () =>
      transport.requestJson({ method: 'POST', url: '/auth/logout' }, token),
    deleteAccountStep: (step) =>
      transport.requestJson({ method: 'DELETE', url: STEP_URLS[step] }, token),
  };
}
