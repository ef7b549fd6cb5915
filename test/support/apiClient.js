import assert from 'node:assert/strict';

/** Creates an HTTP client for the API at `baseUrl`, signed in if `token` is given. */
export const createApiClient = (baseUrl, token) => {
  /** Resolves to `{status, headers, body, bytes}` for any status. `body` may be a FormData. */
  const request = async (method, path, { body, headers } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(bytes) : bytes.toString(),
    };
  };

  /** Creates a shorthand that asserts a 2xx status and resolves to the body. */
  const createShorthand = (method) => async (path, body, headers) => {
    const response = await request(method, path, { body, headers });
    if (response.status >= 300)
      assert.fail(`${method} ${path} returned ${response.status}: ${response.bytes}`);
    return response.body;
  };

  return {
    token,
    request,
    get: createShorthand('GET'),
    post: createShorthand('POST'),
    put: createShorthand('PUT'),
    patch: createShorthand('PATCH'),
    delete: createShorthand('DELETE'),
  };
};
