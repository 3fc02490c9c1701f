import type { AuthCalls } from './Backend';
import type { Transport } from './Transport';

export function createAuthCalls(transport: Transport): AuthCalls {
  const post =
    <Body>(url: string) =>
    (data: object): Promise<Body> =>
      transport.requestJson({ method: 'POST', url, data });

  return {
    signUp: post('/auth/signup'),
    verify: post('/auth/verify'),
    resendCode: post('/auth/resend'),
    signIn: post('/auth/login'),
    requestReset: post('/auth/reset/request'),
    confirmReset: post('/auth/reset/confirm'),
  };
}
