import { ConnectionNeeded } from '@/services/connection-needed';

import type { Api } from './client';
import { bodyOf } from './transport';

export type Bytes = Uint8Array<ArrayBuffer>;

const TRANSFER_TIMEOUT_MS = 120_000;

/** One of the employee's files. The type tells it from a captive portal's page. */
export async function getFile(api: Api, fileId: string, type: string, signal?: AbortSignal): Promise<Bytes> {
  // The usual limit covers the whole transfer, which a large file on a slow line would never meet.
  const reply = await api.send({
    url: `/files/${fileId}`,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
  const bytes = new Uint8Array(reply.data as ArrayBuffer);
  const replyType = String(reply.headers['content-type']);
  if (reply.status === 200 && replyType.startsWith(type)) return bytes;
  if (reply.status < 400 || !replyType.startsWith('application/json')) throw new ConnectionNeeded();
  return bodyOf({ ...reply, data: JSON.parse(new TextDecoder().decode(bytes)) }, 'code');
}
