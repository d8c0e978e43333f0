import { createHash, randomBytes } from 'node:crypto';

/** Calls return the reply's body, and throw on a refusal. A 401 gets one new token. */
export function apiClient(url, newToken) {
  let token;
  const send = async (method, path, body) => {
    token ??= await newToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
  };
  const caller = (method) => async (path, body?) => {
    let reply = await send(method, path, body);
    if (reply.status === 401) {
      token = undefined;
      reply = await send(method, path, body);
    }
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    const isJson = reply.headers.get('content-type')?.includes('json');
    return isJson ? reply.json() : Buffer.from(await reply.arrayBuffer());
  };
  return {
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}

export const postForm = (url, fields, options = {}) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), ...options });

/** Signs in as another phone would, without a browser, and returns the access token. */
export async function accessTokenOf(url, { email, password }) {
  const config = await (await fetch(`${url}/auth/config`)).json();
  const verifier = randomBytes(32).toString('base64url');
  const client = { client_id: config.clientId, redirect_uri: 'timecard://auth' };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: config.scopes.join(' '),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });

  const cookies = new Map();
  let address = new URL(`${config.authorizationEndpoint}?${query}`);
  while (address.protocol === 'http:') {
    const options = { redirect: 'manual' as const, headers: { Cookie: [...cookies.values()].join('; ') } };
    let reply = await fetch(address, options);
    if (reply.status === 200) reply = await postForm(address, { email, password }, options);
    if (!reply.headers.has('location')) throw new Error(`${email} could not sign in: ${reply.status}`);
    for (const [cookie = ''] of reply.headers.getSetCookie().map((line) => line.split(';'))) {
      cookies.set(cookie.split('=')[0], cookie);
    }
    address = new URL(reply.headers.get('location')!, address);
  }

  const code = address.searchParams.get('code');
  const grant = { ...client, grant_type: 'authorization_code', code, code_verifier: verifier };
  return (await (await postForm(`${url}/auth/token`, grant)).json()).access_token;
}
