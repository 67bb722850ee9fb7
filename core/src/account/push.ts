import { z } from 'zod';
import { localMinuteIn } from '../calendar';
import { languageSchema } from '../model';

function isTimeZone(name: string): boolean {
  try {
    localMinuteIn(name);
    return true;
  } catch {
    return false;
  }
}

/** The body of `PUT /push-token`. Whoever knows the token can read the pushes, so it is random. */
export const deviceSchema = z.object({
  token: z.string().regex(/^[\w-]{16,64}$/, 'A token is 16 to 64 letters, digits, - or _'),
  timeZone: z.string().max(64).refine(isTimeZone, 'Not an IANA time zone').default('Asia/Shanghai'),
  language: languageSchema.default('zh-Hans'),
});
export type Device = z.infer<typeof deviceSchema>;

/** How this server reaches the device. Only `ntfy` reaches an app that is closed. */
export const pushRouteSchema = z.object({
  sender: z.enum(['local', 'ntfy']),
  subscribeUrl: z.url({ protocol: /^https?$/ }).optional(),
});
export type PushRoute = z.infer<typeof pushRouteSchema>;
