import type {
  AddressRequest,
  Booking,
  Client,
  Grant,
  MediaFile,
  Photo,
  PhotoBody,
  PhotoSize,
  Preferences,
  Profile,
  ResetRequest,
  RowRef,
  SignInRequest,
  SignUpRequest,
  SyncPage,
  VerifyRequest,
} from '@tsuyanote/shared';

export const DELETION_STEPS = ['media', 'data', 'account'] as const;

export type DeletionStep = (typeof DELETION_STEPS)[number];

export type AuthCalls = {
  signUp(request: SignUpRequest): Promise<{ signupId: string }>;
  verify(request: VerifyRequest): Promise<Grant>;
  resendCode(request: AddressRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<Grant>;
  requestReset(request: AddressRequest): Promise<void>;
  confirmReset(request: ResetRequest): Promise<Grant>;
};

export type RowCalls = {
  pull(since: string | null): Promise<SyncPage>;
  putClient(row: Client): Promise<Client>;
  putBooking(row: Booking): Promise<Booking>;
  putPhoto(row: PhotoBody & { id: string }): Promise<Photo>;
  putProfile(preferences: Preferences): Promise<Profile>;
  deleteRow(row: RowRef, at?: string): Promise<void>;
};

export type MediaCalls = {
  uploadMedia(uri: string): Promise<MediaFile>;
  downloadMedia(
    fileId: string,
    size: PhotoSize,
  ): Promise<Uint8Array<ArrayBuffer>>;
  deleteMedia(fileId: string): Promise<void>;
};

export type AccountCalls = {
  signOut(): Promise<void>;
  deleteAccountStep(step: DeletionStep): Promise<void>;
};

export type SessionCalls = RowCalls & MediaCalls & AccountCalls;

/** Every call that fails rejects with a `BackendError`. */
export type Backend = AuthCalls & {
  withToken(token: string): SessionCalls;
  isHealthy(): Promise<boolean>;
  /** Server time minus device time; null before the first response. */
  getClockOffsetMs(): number | null;
};
