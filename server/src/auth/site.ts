/** Where people reach this server, and where a sign-in may return to. */
export interface SiteOptions {
  /** An origin, such as https://time.example.com. By default, the loopback address that the server listens on. */
  publicUrl?: string;
  extraRedirectUris?: string[];
  /** Also serves the app from Expo Go and Expo's web server on this machine. */
  allowsDevelopmentApps?: boolean;
}

export const CLIENT_ID = 'timecard';
export const SCOPES = ['openid'];
export const AUTHORIZATION_PATH = '/auth/authorize';
export const SIGN_IN_PATH = '/auth/sign-in';

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(host);

/** The origin of the address that employees use. */
export function checkedPublicUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : undefined;
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `The public address must look like https://time.example.com, with no path, not "${typed}".`,
    );
  }
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new Error(
      `The public address must use https, not "${typed}". Put a proxy with a certificate in front.`,
    );
  }
  return url.origin;
}

export const webRedirectOf = (publicUrl: string): string => `${publicUrl}/app/auth`;

export function redirectUrisOf(publicUrl: string, { extraRedirectUris = [] }: SiteOptions): string[] {
  // People type either name for their own machine.
  const twin = publicUrl.replace('//127.0.0.1', '//localhost');
  return [
    ...new Set(['timecard://auth', webRedirectOf(publicUrl), webRedirectOf(twin), ...extraRedirectUris]),
  ];
}

export function isDevelopmentApp(uri: string): boolean {
  if (!URL.canParse(uri)) return false;
  const { protocol, hostname } = new URL(uri);
  return ['exp:', 'http:'].includes(protocol) && isLoopback(hostname);
}
