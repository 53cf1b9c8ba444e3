import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} ApiError
 * @property {number | null} status
 * @property {string} code The server's problem code, `timeout` or `network_unreachable`.
 * @property {object} params
 */

const buildClientError = code => ({status: null, code, params: {}});

export const httpClient = axios.create();

// A reply that is not the API's JSON comes from a proxy or a captive portal.
httpClient.interceptors.response.use(
  response =>
    typeof response.data === 'string' && response.status !== 204
      ? Promise.reject(buildClientError('network_unreachable'))
      : response,
  error => {
    const {code, params} = error.response?.data ?? {};
    if (code) {
      return Promise.reject({status: error.response.status, code, params});
    }
    return Promise.reject(
      buildClientError(
        axios.isCancel(error) ? 'timeout' : 'network_unreachable',
      ),
    );
  },
);

/**
 * Sends a request, and aborts it after 15 s without progress. An upload on a weak signal
 * can take longer than that in total.
 * @param {import('axios').AxiosRequestConfig & {onProgress?: (fraction: number) => void}} request
 * @returns {Promise<import('axios').AxiosResponse>} Rejects with an ApiError.
 */
export async function sendRequest({onProgress, ...request}) {
  const controller = new AbortController();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  function handleUploadProgress({progress = 0}) {
    restartTimer();
    onProgress(progress);
  }

  restartTimer();
  try {
    return await httpClient.request({
      ...request,
      signal: controller.signal,
      onUploadProgress: onProgress && handleUploadProgress,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Describes the upload of one picked image, for an endpoint's `query`. */
export function buildImageUpload({url, field, image, onProgress = () => {}}) {
  const data = new FormData();
  data.append(field, image.formPart);
  return {
    method: 'POST',
    url,
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    onProgress,
  };
}
