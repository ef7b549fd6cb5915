import { AxiosError, create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { ApiError, DOWNLOAD_ERROR_CODE, SESSION_ERROR } from './ApiError';

const TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The one HTTP client. Calls resolve to the reply's body and reject with an ApiError. */
export const client = createAxios({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

const errorListeners = new Set();
let authorizationHeader = null;
let sessionAbortController = new AbortController();
let unconfirmedWrite = null;

export const configureClient = ({ apiUrl, httpAdapter }) => {
  client.defaults.baseURL = apiUrl;
  if (httpAdapter) client.defaults.adapter = httpAdapter;
};

export const setSessionToken = (token) => {
  authorizationHeader = token && `Bearer ${token}`;
  sessionAbortController.abort();
  sessionAbortController = new AbortController();
};

/** Calls `listener(apiError)` for each failed call of the current session. Returns its remover. */
export const addErrorListener = (listener) => {
  errorListeners.add(listener);
  return () => {
    errorListeners.delete(listener);
  };
};

/**
 * The server may have applied a write whose reply was lost. If the next write is the same one
 * (the user tapped Save again), it reuses the key and so cannot be applied twice.
 */
const getIdempotencyKey = ({ method, url, data }) => {
  const fingerprint = JSON.stringify([method, url, data]);
  const isRepeat = unconfirmedWrite?.fingerprint === fingerprint && !(data instanceof FormData);
  if (!isRepeat) unconfirmedWrite = { fingerprint, key: randomUUID() };
  return unconfirmedWrite.key;
};

client.interceptors.request.use((config) => {
  if (authorizationHeader) config.headers.Authorization = authorizationHeader;
  if (config.method !== 'get') config.headers['Idempotency-Key'] ??= getIdempotencyKey(config);
  return config;
});

const isCurrentSession = (config) =>
  (config?.headers.Authorization ?? null) === authorizationHeader;

client.interceptors.response.use(
  ({ config, data }) => {
    // A read that outlasts its session must not refill the cache that signing out has emptied.
    if (config.method === 'get' && config.headers.Authorization && !isCurrentSession(config)) {
      throw new ApiError(SESSION_ERROR, 401);
    }
    if (config.headers['Idempotency-Key'] === unconfirmedWrite?.key) unconfirmedWrite = null;
    return data;
  },
  (axiosError) => {
    const error = ApiError.fromAxiosError(axiosError);
    if (isCurrentSession(axiosError.config)) errorListeners.forEach((listener) => listener(error));
    throw error;
  },
);

/** Posts `filePart` (from the `files` service) as multipart. `onProgress` receives 0 to 1. */
export const postFile = (url, filePart, { params, onProgress } = {}) => {
  const formData = new FormData();
  formData.append('file', filePart);
  return client.postForm(url, formData, {
    params,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
};

/**
 * Saves the reply of `url` through the `files` service, and resolves to the file's URI. axios's own
 * adapter would hold it in memory, and an institute's export is larger than a phone allows.
 */
export const downloadFile = (files, { url, params, fileName }) => {
  const saveReply = async (config) => {
    const { headers, signal } = config;
    const { status, uri } = await files
      .downloadFile({ url: client.getUri(config), headers: headers.toJSON(), fileName, signal })
      .catch((error) => Promise.reject(AxiosError.from(error, DOWNLOAD_ERROR_CODE, config)));
    const response = { config, status, data: uri };
    if (uri) return response;
    throw new AxiosError(`GET ${url} returned ${status}`, undefined, config, undefined, response);
  };
  return client.get(url, { params, adapter: saveReply, signal: sessionAbortController.signal });
};

/** Returns an image source for the API path `url`, which needs sign-in. */
export const getAuthorizedSource = (url) => ({
  uri: client.getUri({ url }),
  headers: { Authorization: authorizationHeader },
});
