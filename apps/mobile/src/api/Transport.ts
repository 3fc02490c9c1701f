import type { ApiErrorBody } from '@tsuyanote/shared';
import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import { BackendError } from './BackendError';

const TIMEOUT_MS = 15_000;
// A longer round trip makes the clock offset estimate too imprecise.
const MAX_CLOCK_SAMPLE_RTT_MS = 4000;

export type FileUpload = {
  uri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: () => void;
};

/** Posts a local JPEG as the multipart field `file`, and resolves on any status. */
export type SendFile = (
  upload: FileUpload,
) => Promise<{ status: number; headers: Record<string, string>; body: string }>;

type HttpResponse = { status: number; headers: object; data: unknown };

function getHeader({ headers }: HttpResponse, name: string): string {
  const found = Object.entries(headers).find(
    ([key]) => key.toLowerCase() === name,
  );
  return String(found?.[1] ?? '');
}

function parseJson<Body>({ data }: HttpResponse): Body {
  try {
    const text =
      typeof data === 'string'
        ? data
        : new TextDecoder().decode(data as ArrayBuffer);
    return (text ? JSON.parse(text) : undefined) as Body;
  } catch {
    // The API always sends valid JSON, so the response was truncated.
    throw new BackendError('no_connection');
  }
}

function buildAuthHeaders(token?: string): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export class Transport {
  clockOffsetMs: number | null = null;
  private readonly http: AxiosInstance;

  constructor(
    baseURL: string,
    private readonly sendFile: SendFile,
  ) {
    this.http = create({
      baseURL,
      timeout: TIMEOUT_MS,
      responseType: 'text',
      validateStatus: () => true,
      transitional: { clarifyTimeoutError: true },
    });
  }

  async requestJson<Body>(
    request: AxiosRequestConfig,
    token?: string,
  ): Promise<Body> {
    return parseJson<Body>(await this.sendRequest(request, token));
  }

  async requestBytes(
    request: AxiosRequestConfig,
    token: string,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const { data } = await this.sendRequest(
      { ...request, responseType: 'arraybuffer' },
      token,
    );
    return new Uint8Array(data as ArrayBuffer);
  }

  /** The timeout restarts on each progress event, so a slow upload can still complete. */
  async uploadFile<Body>(
    path: string,
    uri: string,
    token: string,
  ): Promise<Body> {
    const sentAt = Date.now();
    const abortController = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
    };
    onProgress();

    const url = this.http.getUri({ url: path });
    const { body, ...response } = await this.sendFile({
      uri,
      url,
      headers: buildAuthHeaders(token),
      signal: abortController.signal,
      onProgress,
    })
      .catch(() => {
        throw new BackendError(
          abortController.signal.aborted ? 'timeout' : 'no_connection',
        );
      })
      .finally(() => clearTimeout(timer));
    return parseJson<Body>(
      this.checkResponse({ ...response, data: body }, sentAt),
    );
  }

  private async sendRequest(
    request: AxiosRequestConfig,
    token?: string,
  ): Promise<HttpResponse> {
    const sentAt = Date.now();
    const response = await this.http
      .request({ ...request, headers: buildAuthHeaders(token) })
      .catch((error: unknown) => {
        const timedOut = isAxiosError(error) && error.code === 'ETIMEDOUT';
        throw new BackendError(timedOut ? 'timeout' : 'no_connection');
      });
    return this.checkResponse(response, sentAt);
  }

  private checkResponse(response: HttpResponse, sentAt: number): HttpResponse {
    const serverTime = Date.parse(getHeader(response, 'x-server-time'));
    if (Number.isNaN(serverTime)) throw new BackendError('unmarked');

    const roundTripMs = Date.now() - sentAt;
    if (roundTripMs <= MAX_CLOCK_SAMPLE_RTT_MS) {
      this.clockOffsetMs = Math.round(serverTime - sentAt - roundTripMs / 2);
    }
    if (response.status < 300) return response;

    const { error } = parseJson<ApiErrorBody | undefined>(response) ?? {};
    throw new BackendError(error?.code ?? 'server_error', {
      status: response.status,
      fields: error?.fields,
      retryAfterMs: Number(getHeader(response, 'retry-after')) * 1000 || 0,
    });
  }
}
