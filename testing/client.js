import axios from 'axios';

/** A failed call rejects with this, so a test can use `assert.rejects(call, { status, code })`. */
class ApiError extends Error {
  constructor({ status, data, config }) {
    super(`${config.method} ${config.url}: ${status} ${JSON.stringify(data)}`);
    Object.assign(this, { status, code: data.code, fields: data.fields, body: data });
  }
}

/** Calls the API at `url` as the holder of `token`. Each method resolves to the reply's body. */
export function apiClient(url, token) {
  const http = axios.create({
    baseURL: `${url}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    adapter: 'http',
    proxy: false,
    validateStatus: null,
  });

  const call =
    (method) =>
    async (path, data, { key } = {}) => {
      const headers = key ? { 'Idempotency-Key': key } : {};
      const response = await http.request({ method, url: path, data, headers });
      if (response.status >= 400) throw new ApiError(response);
      return response.data;
    };

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return { http, token, ...Object.fromEntries(methods.map((method) => [method, call(method)])) };
}
