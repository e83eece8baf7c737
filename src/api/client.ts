import { type AxiosAdapter, type AxiosError, type AxiosInstance, create, isCancel } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

/** `code` is the server's error code, or `unreachable` when no response came from our server. */
class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

type ResponseError = AxiosError<{ code?: string; message?: string } | undefined>;

function convertToApiError({ response, message }: ResponseError): ApiError {
  // An error page from a proxy or a captive portal has no code.
  const code = response?.data?.code ?? 'unreachable';
  return new ApiError(code, response?.data?.message ?? message, response?.status);
}

interface ApiClientOptions {
  apiUrl: string;
  installId: string;
  adapter: AxiosAdapter;
  onReachabilityChange: (isServerReachable: boolean) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: options.apiUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Install-Id': options.installId },
    // FastAPI reads a list as a repeated parameter: threat=high&threat=critical.
    paramsSerializer: { indexes: null },
    // A body that is not JSON is an error, so it never replaces cached data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  client.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      return response;
    },
    (error: ResponseError) => {
      if (isCancel(error as unknown)) throw error;
      const apiError = convertToApiError(error);
      options.onReachabilityChange(apiError.code !== 'unreachable');
      throw apiError;
    },
  );
  return client;
}
