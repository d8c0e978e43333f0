import { createHash } from 'node:crypto';

import { parse } from 'csv-parse/sync';

/** What a database fixture must go on answering, and the secrets to ask with. */
export interface Recording {
  now: string;
  email: string;
  password: string;
  hrKey: string;
  invitationLink: string;
  /** Sending it again must give the same answer, and store nothing. */
  write: { path: string; body: object; key: string; answer: object };
  answers: Record<string, unknown>;
}

/** An answer in a form that later releases may add fields and columns to. */
export async function answerTo(url: string, secret: string) {
  const response = await fetch(url, { headers: { authorization: `Bearer ${secret}` } });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  const type = response.headers.get('content-type');
  if (type.includes('json')) return response.json();
  if (type.includes('csv')) return parse(await response.text(), { columns: true, bom: true });
  return {
    sha256: createHash('sha256')
      .update(Buffer.from(await response.arrayBuffer()))
      .digest('hex'),
  };
}
