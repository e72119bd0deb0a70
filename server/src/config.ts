import { createPrivateKey, type KeyObject } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback, isPrivateAddress } from './addresses.ts';
import { StartupError } from './StartupError.ts';

export type Environment = Record<string, string | undefined>;

const positive = z.coerce
  .number()
  .int()
  .min(1)
  .max(2 ** 31 - 1);
const commaList = z.string().transform(list => list.split(',').map(item => item.trim()));
const fingerprint = z.string().regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, 'Expected a SHA-256 fingerprint, as AB:CD:…');
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an address or a CIDR range');

/** Line breaks may be written `\n`, as they are in Google's key files. */
function privateKey(type: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return z
    .string()
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue('Expected a private key in PEM form');
        return z.NEVER;
      }
    })
    .pipe(z.custom<KeyObject>().refine(key => key.asymmetricKeyType === type, `Expected an ${type.toUpperCase()} key`));
}

const settingsSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'Expected an https address' }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LAN_ADDRESS: z.ipv4().refine(isPrivateAddress, 'Expected a private address, such as 192.168.1.20').optional(),
  TRUST_PROXY: commaList.pipe(z.array(addressOrRange)).optional(),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WEB_DIR: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
  DATABASE_POOL_SIZE: positive.min(2).default(10),
  SIGNING_KEY: z.string().min(32).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected an id such as com.example.app')
    .optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKey('ec').optional(),
  APP_STORE_ROOT_FINGERPRINT: fingerprint.optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKey('rsa').optional(),
  STORE_API_ORIGIN: z.url({ protocol: /^https?$/ }).optional(),
  ACCEPT_SANDBOX_PURCHASES: z.stringbool().default(false),
  ANDROID_CERT_FINGERPRINTS: commaList.pipe(z.array(fingerprint)).default([]),
  PAGE_FETCH_ORIGIN: z.union([z.literal('off'), z.url({ protocol: /^https?$/ })], 'Expected "off" or an http address').optional(),
  ANALYSIS_TIMEOUT_MS: positive.default(90_000),
  WORKER_CONCURRENCY: positive.default(4),
  TOKEN_TTL_SECONDS: positive.default(90 * 24 * 3600),
  SIGNED_URL_TTL_SECONDS: positive.max(3600).default(300),
  REQUESTS_PER_MINUTE: positive.optional(),
  UPLOADS_PER_MINUTE: positive.optional(),
  SIGNUPS_PER_HOUR: positive.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});

type Settings = z.infer<typeof settingsSchema>;

/** In local mode every request comes from one address, and someone is watching the terminal. */
const MODE_DEFAULTS = {
  local: { REQUESTS_PER_MINUTE: 600_000, UPLOADS_PER_MINUTE: 600, SIGNUPS_PER_HOUR: 200, LOG_LEVEL: 'warn' },
  deployed: { REQUESTS_PER_MINUTE: 1_200, UPLOADS_PER_MINUTE: 60, SIGNUPS_PER_HOUR: 10, LOG_LEVEL: 'info' },
} as const;

export type Mode = keyof typeof MODE_DEFAULTS;
export type Config = Settings & Required<Pick<Settings, keyof typeof MODE_DEFAULTS.local>> & { mode: Mode };

const isPartlySet = (config: Config, ...store: unknown[]): boolean => store.some(Boolean) && ![config.APP_ID, ...store].every(Boolean);

function unsafeCombinations(config: Config): string[] {
  const local = config.mode === 'local';
  const rules: [broken: unknown, problem: string][] = [
    [local && !isLoopback(config.HOST), 'HOST: local mode answers only on loopback. Set LAN_ADDRESS for a phone, or PUBLIC_URL to deploy'],
    [local && config.TRUST_PROXY, 'TRUST_PROXY: local mode accepts test payments, so it never runs behind a proxy. Set PUBLIC_URL'],
    [config.TRUST_PROXY?.some(range => range.endsWith('/0')), 'TRUST_PROXY: trusting every address lets anyone evade the rate limits'],
    [!local && config.LAN_ADDRESS, 'LAN_ADDRESS: only for local mode, without PUBLIC_URL'],
    [!local && !config.SIGNING_KEY, 'SIGNING_KEY: required with PUBLIC_URL. Make one with `openssl rand -hex 32`'],
    [!local && (config.PAGE_FETCH_ORIGIN ?? 'off') !== 'off', 'PAGE_FETCH_ORIGIN: a deployed server takes no stand-in, only "off"'],
    [!local && config.STORE_API_ORIGIN, 'STORE_API_ORIGIN: a deployed server takes no stand-in'],
    [!local && config.APP_STORE_ROOT_FINGERPRINT, "APP_STORE_ROOT_FINGERPRINT: a deployed server trusts only Apple's root"],
    [
      isPartlySet(config, config.APP_STORE_ISSUER_ID, config.APP_STORE_KEY_ID, config.APP_STORE_PRIVATE_KEY),
      'APP_STORE_PRIVATE_KEY: goes together with APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_ID',
    ],
    [
      isPartlySet(config, config.GOOGLE_PLAY_CLIENT_EMAIL, config.GOOGLE_PLAY_PRIVATE_KEY),
      'GOOGLE_PLAY_PRIVATE_KEY: goes together with GOOGLE_PLAY_CLIENT_EMAIL and APP_ID',
    ],
    [config.ROLE !== 'all' && !config.DATABASE_URL, 'ROLE: the embedded database serves one process. Set DATABASE_URL'],
    [config.S3_ENDPOINT && !config.S3_BUCKET, 'S3_BUCKET: required with S3_ENDPOINT'],
    [
      config.S3_BUCKET && !(config.S3_ENDPOINT && config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY),
      'S3_BUCKET: needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    ],
  ];
  return rules.filter(([broken]) => broken).map(([, problem]) => problem);
}

function refuse(problems: string[]): never {
  throw new StartupError(['These settings are refused:', ...problems].join('\n  '));
}

/** Refusals name the setting and never its value, which may be a secret. */
export function loadConfig(env: Environment): Config {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) refuse(parsed.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`));

  const mode = parsed.data.PUBLIC_URL ? 'deployed' : 'local';
  const config: Config = { ...MODE_DEFAULTS[mode], ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR), mode };
  const problems = unsafeCombinations(config);
  return problems.length ? refuse(problems) : config;
}
