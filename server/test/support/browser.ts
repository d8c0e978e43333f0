import { createHash, randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';
export const REDIRECT = 'timecard://auth';

type Fields = Record<string, string>;

/** A browser with cookies. Each request goes to the next of the servers, as through a load balancer. */
export function browserOn(...servers: string[]) {
  const cookies = new Map<string, string>();
  let turn = 0;

  /** Follows redirects until a page, or until one leads back to the app. */
  async function visit(address: string, form?: Fields, headers?: Fields) {
    const { pathname, search } = new URL(address, servers[0]);
    const response = await fetch(servers[turn++ % servers.length] + pathname + search, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { accept: 'text/html', cookie: [...cookies.values()].join('; '), ...headers },
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    const page = await response.text();
    const next = response.headers.get('location');
    if (next && /^\/auth\/(authorize|sign-in)/.test(new URL(next, servers[0]).pathname)) {
      return visit(next, undefined, headers);
    }
    return {
      status: response.status,
      headers: response.headers,
      path: pathname,
      page,
      returnedTo: next && new URL(next),
    };
  }

  /** Opens the sign-in page as the app does. */
  async function startSignIn(params: Fields = {}, headers?: Fields) {
    const verifier = randomUUID() + randomUUID();
    const query = new URLSearchParams({
      client_id: 'timecard',
      response_type: 'code',
      scope: 'openid',
      redirect_uri: REDIRECT,
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...params,
    });
    const form = await visit(`/auth/authorize?${query}`, undefined, headers);
    return { ...form, verifier, submit: (fields: Fields) => visit(form.path, fields, headers) };
  }

  async function oauth(path: string, fields: Fields) {
    const response = await fetch(servers[turn++ % servers.length] + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: 'timecard', ...fields }),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  const redeem = (returnedTo: URL, verifier: string) =>
    oauth('/auth/token', {
      grant_type: 'authorization_code',
      code: returnedTo.searchParams.get('code')!,
      redirect_uri: REDIRECT,
      code_verifier: verifier,
    });

  /** The whole sign-in, through the real page. Gives the token response's body. */
  async function signIn(email: string, password = PASSWORD, params: Fields = {}) {
    const { submit, verifier } = await startSignIn(params);
    const { returnedTo, status } = await submit({ email, password });
    if (!returnedTo) throw new Error(`Sign-in answered ${status}`);
    return (await redeem(returnedTo, verifier)).body;
  }

  return {
    visit,
    startSignIn,
    redeem,
    signIn,
    refresh: (token: string) => oauth('/auth/token', { grant_type: 'refresh_token', refresh_token: token }),
    revoke: (token: string) => oauth('/auth/revoke', { token }),
  };
}
