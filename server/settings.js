import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { RATE_LIMITS } from './core/limits.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const required = z.string('is missing');
const listOf = (item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));
const key = required.min(32, 'must be at least 32 characters');
const signingSecret = required.regex(
  /^whsec_(?:[A-Za-z\d+/]{4}){8,}(?:[A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
  'must be whsec_ and at least 24 bytes in base64',
);
const safeUrl = required
  .refine((address) => {
    const url = URL.parse(address);
    return url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.test(url.hostname));
  }, 'must be an https address, or http on this host')
  .transform((address) => address.replace(/\/+$/, ''));

const ENVIRONMENT = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_CONNECTIONS: z.coerce.number('must be a number').int().min(4).max(500).default(20),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a number').int().min(1).max(65535).default(8443),
  PUBLIC_URL: required.pipe(z.url({ protocol: /^https$/, error: 'must be an https address' })),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges'),
  ).optional(),
  ENCRYPTION_KEY: required.regex(/^[A-Za-z\d+/]{43}=$/, 'must be 32 bytes in base64'),
  PARTNER_KEY: key,
  OFFICE_KEY: key,
  SMS_URL: safeUrl,
  SMS_SECRET: signingSecret,
  BANK_URL: safeUrl,
  BANK_SECRET: signingSecret,
  CALL_RELAY_URL: safeUrl,
  CALL_RELAY_SECRET: signingSecret,
  ROUTING_URL: safeUrl,
  SUPPORT_PHONE: required.regex(/^\+?\d{8,15}$/, 'must be a phone number, in digits'),
  ANDROID_CERT_FINGERPRINTS: listOf(
    z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i, 'must list SHA-256 fingerprints, as AB:CD:…'),
  ).default([]),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

function readTls({ TLS_CERT, TLS_KEY, TRUSTED_PROXIES }) {
  if (!TLS_CERT && !TLS_KEY) {
    return TRUSTED_PROXIES
      ? {}
      : {
          problem:
            'TLS_CERT and TLS_KEY are missing: set both, or TRUSTED_PROXIES behind a proxy that serves TLS',
        };
  }
  if (!TLS_CERT || !TLS_KEY) return { problem: `${TLS_CERT ? 'TLS_KEY' : 'TLS_CERT'} is missing` };
  try {
    const tls = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(tls);
    return { tls };
  } catch (error) {
    return { problem: `TLS_CERT and TLS_KEY must be paths to a matching PEM pair (${error.code})` };
  }
}

/** Gives `{ settings }`, or `{ problems }` with a line for every setting that is missing or wrong. */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = ENVIRONMENT.safeParse(given);
  const { tls, problem: tlsProblem } = readTls(given);
  const problems = [
    ...(error?.issues.map(({ path, message }) => `${path[0]} ${message}`) ?? []),
    tlsProblem,
    given.OFFICE_KEY && given.OFFICE_KEY === given.PARTNER_KEY && 'OFFICE_KEY must differ from PARTNER_KEY',
  ].filter(Boolean);
  if (problems.length > 0) return { problems };

  const { origin, hostname } = new URL(env.PUBLIC_URL);
  const gateway = (name) => ({ url: env[`${name}_URL`], secret: env[`${name}_SECRET`] });
  return {
    settings: {
      database: { url: env.DATABASE_URL, connections: env.DATABASE_CONNECTIONS },
      listen: { host: env.HOST, port: env.PORT },
      publicUrl: origin,
      tls,
      trustedProxies: env.TRUSTED_PROXIES,
      encryptionKey: Buffer.from(env.ENCRYPTION_KEY, 'base64'),
      partnerKey: env.PARTNER_KEY,
      officeKey: env.OFFICE_KEY,
      sms: gateway('SMS'),
      bank: gateway('BANK'),
      callRelay: gateway('CALL_RELAY'),
      routing: gateway('ROUTING'),
      supportPhone: env.SUPPORT_PHONE,
      passkeys: {
        domain: hostname,
        webOrigins: [origin],
        androidFingerprints: env.ANDROID_CERT_FINGERPRINTS,
        appleTeamId: env.APPLE_TEAM_ID,
      },
      rateLimits: RATE_LIMITS,
      log: { level: env.LOG_LEVEL },
    },
  };
}
