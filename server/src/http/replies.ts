import { SECOND } from '@stock-voice-alert/core/calendar';

/** Why a polled address gave nothing. `/health` shows the message, so it names no address. */
export class FeedFailure extends Error {
  constructor(
    message: string,
    /** How long the other side asked to be left alone, in milliseconds. */
    readonly retryAfter = 0,
  ) {
    super(message);
  }
}

/** The body of a successful reply that is within the limit. */
export async function bytesOf(response: Response, maxBytes: number): Promise<Buffer> {
  if (!response.ok) {
    await response.body?.cancel();
    const retryAfter = Number(response.headers.get('retry-after')) * SECOND || 0;
    throw new FeedFailure(`It answered ${response.status}`, retryAfter);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new FeedFailure(`It is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
