import { randomUUID } from 'node:crypto';
import { API_PREFIX, DAY_MS, idSchema } from '@movematch/domain';
import type { FastifyReply } from 'fastify';
import type { Source } from './sources';

const NAME = 'device';
// The longest that browsers keep a cookie. Every sign-in and refresh starts it again.
const LIFETIME_SECONDS = (400 * DAY_MS) / 1000;

/**
 * Tells devices apart by a random id in a cookie, which phones and browsers both keep and which outlasts a sign-out.
 * It signs nobody in and says nothing about anyone.
 */
export function identifySource(reply: FastifyReply): Source {
  const { ip, cookies } = reply.request;
  const sentId = idSchema.safeParse(cookies[NAME]).data;
  const deviceId = sentId ?? randomUUID();
  reply.setCookie(NAME, deviceId, {
    path: `${API_PREFIX}/auth`,
    maxAge: LIFETIME_SECONDS,
    httpOnly: true,
    sameSite: 'strict',
    secure: 'auto',
  });
  return { ip, deviceId, keepsCookies: sentId !== undefined };
}
