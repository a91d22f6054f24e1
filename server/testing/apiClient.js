/**
 * Creates a JSON client for the server at `url`. Calls resolve to the response body, and reject
 * with an Error that has the `status` and the fields of the error body.
 */
export function createApiClient(url, token) {
  const createMethod = method => async (path, body) => {
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const responseBody =
      response.status === 204 ? undefined : await response.json();
    if (!response.ok) {
      throw Object.assign(new Error(responseBody.message), responseBody, {
        status: response.status,
        request: `${method} ${path}`,
      });
    }
    return responseBody;
  };
  return {
    token,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export const signIn = (url, {username, password, client}) =>
  createApiClient(url).post('/auth/login', {username, password, client});

/** Signs in and returns a client that uses the new session. */
export async function createSignedInClient(url, credentials) {
  const {accessToken} = await signIn(url, credentials);
  return createApiClient(url, accessToken);
}
