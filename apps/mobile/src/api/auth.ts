import type { AuthCalls } from './Backend';
import type { Transport } from './Transport';

export function createAuthCalls(transport: Transport): AuthCalls {
  const createPostCall =
    <Body>(url: string) =>
    (data: object): Promise<Body> =>
      transport.requestJson({ method: 'POST', url, data });

  return {
    signUp: createPostCall('/auth/signup'),
    verify: createPostCall('/auth/verify'),
    resendCode: createPostCall('/auth/resend'),
    signIn: createPostCall('/auth/login'),
    requestReset: createPostCall('/auth/reset/request'),
    confirmReset: createPostCall('/auth/reset/confirm'),
  };
}
