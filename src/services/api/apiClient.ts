import axios, {type AxiosError} from 'axios';

import {ApiError, createNetworkError, type ApiErrorDetails} from './ApiError';
import {client} from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

type ApiClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  /** Called for each failed request that carried the current token. */
  onSessionError: (error: ApiError) => void;
};

/** A proxy in front of the server may answer with any body. */
type ErrorBody = Partial<ApiErrorDetails> | null;

const toApiError = ({response, message}: AxiosError<ErrorBody>): ApiError =>
  response
    ? new ApiError({
        status: response.status,
        code: response.data?.code ?? 'unknown',
        message: response.data?.message ?? message,
        fields: response.data?.fields,
        suspendedUntil: response.data?.suspendedUntil,
      })
    : createNetworkError(message);

/** Configures the client that every function of the generated SDK uses. */
export const configureApiClient = ({
  apiUrl,
  getToken,
  onSessionError,
}: ApiClientOptions): void => {
  const instance = axios.create({timeout: REQUEST_TIMEOUT_MS});

  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (!axios.isAxiosError<ErrorBody>(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    if (error.config?.headers.get('Authorization') === `Bearer ${getToken()}`) {
      onSessionError(apiError);
    }
    throw apiError;
  });

  client.setConfig({
    axios: instance,
    baseURL: apiUrl,
    auth: () => getToken() ?? undefined,
  });
};

/**
 * SDK options that send `formData` unchanged. The generated serializer would
 * turn a native file reference into a JSON string.
 */
export const buildUploadOptions = (
  formData: FormData,
  onProgress?: (fraction: number) => void,
) => ({
  // The SDK types a multipart body as its fields, which FormData already holds.
  body: formData as never,
  bodySerializer: null,
  timeout: UPLOAD_TIMEOUT_MS,
  onUploadProgress: ({progress = 0}: {progress?: number}) =>
    onProgress?.(progress),
});
