// Reads the environment into settings. A wrong value stops the start with a message that names it.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '@dealer-car-buying/rules/accounts';
import {
  DEFAULT_OPERATOR_NAME,
  MAX_SELLER_COST_LENGTH,
} from '@dealer-car-buying/rules/sellerWording';
import { z } from 'zod';
import { GATEWAY_NEEDS, GATEWAY_SETTINGS } from '../gateways/index.js';
import { OperatorError } from '../utils/errors.js';
import { fromField } from '../utils/schemas.js';
import { address, oneOf, wholeNumber } from './settingTypes.js';
import { RELEASE_NUMBER, isOlderThan } from '../utils/versions.js';
import { VERSION } from './version.js';

const folder = z.string().transform((typed) => path.resolve(typed));
const perMinute = wholeNumber(1, 1e9);
const listOf = (item) =>
  z
    .string()
    .transform((typed) => typed.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
const origin = address(/^https?$/, 'https://app.example.com').transform(
  (typed) => new URL(typed).origin,
);

const isBare = ({ pathname, search, hash }) => /^\/*$/.test(pathname) && !search && !hash;
const publicUrl = address(/^https?$/, 'https://cars.example.com').refine(
  (typed) => isBare(new URL(typed)),
  'must end at the host or port, since the server cannot be served under a path',
);
// An unescaped /, ? or # in the password would end the URL's host part early.
const smtpUrl = address(/^smtps?$/, 'smtp://user:password@mail.example.com:587').refine(
  (typed) => !/^[^/]*\/\/[^/?#]*[/?#].*@/.test(typed),
  'write any /, ? or # in the password as %2F, %3F or %23',
);
const webBuild = folder.refine(
  (given) => existsSync(path.join(given, 'index.html')),
  'must be a folder with the index.html of a web build',
);

const PROXY_HINT = 'must be the number of proxies in front, or their addresses, such as loopback';
const proxyAddress = z
  .union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ])
  .refine(
    (typed) => !typed.endsWith('/0'),
    'must not be every address, or any caller could pass for any other',
  );

const quietHours = z
  .string()
  .toLowerCase()
  .regex(/^(off|([01]?\d|2[0-3]) ?- ?([01]?\d|2[0-3]))$/, 'must be hours such as 21-8, or off')
  .transform((typed) => (typed === 'off' ? null : typed.split('-').map(Number)));

const webPage = address(/^https?$/, 'https://example.com/page');

const appVersion = z
  .string()
  .regex(RELEASE_NUMBER, 'must be a version such as 1.2.0')
  .refine(
    (typed) => !isOlderThan(VERSION, typed),
    `must not be after this server's own ${VERSION}, or its web app would be refused`,
  );

const SETTINGS = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: publicUrl.optional(),
  DATA_DIR: folder.prefault('./data'),
  WEB_DIR: webBuild.default(path.join(import.meta.dirname, '../../../app/dist')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(8),
  S3_URL: address(/^https?$/, 'https://s3.example.com/bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  CORS_ORIGINS: listOf(origin).optional(),
  TRUST_PROXY: z.union([wholeNumber(0, 9), listOf(proxyAddress)], PROXY_HINT).default(0),
  REQUESTS_PER_MINUTE: perMinute.default(6000),
  UPLOADS_PER_MINUTE: perMinute.default(600),
  QUOTES_PER_MINUTE: perMinute.default(600),
  INBOUND_TEXTS_PER_MINUTE: perMinute.default(3000),
  SELLER_RETENTION_DAYS: wholeNumber(30, 36_500).optional(),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),

  ADMIN_EMAIL: fromField(EMAIL_FIELD).optional(),
  ADMIN_PASSWORD: fromField(NEW_PASSWORD_FIELD).optional(),
  OPERATOR_NAME: z.string().max(40).default(DEFAULT_OPERATOR_NAME),
  OPERATOR_CONTACT: z.string().max(200).optional(),
  PRIVACY_URL: webPage.optional(),
  IOS_APP_URL: webPage.optional(),
  ANDROID_APP_URL: webPage.optional(),
  MIN_APP_VERSION: appVersion.default('1.0.0'),
  SELLER_COST: z.string().max(MAX_SELLER_COST_LENGTH).optional(),
  QUOTE_WINDOW_SECONDS: wholeNumber(1, 30 * 86_400).default(172_800),

  ...GATEWAY_SETTINGS,
  SMS_MENU_GAP_SECONDS: wholeNumber(0, 86_400).default(300),
  SMS_QUIET_HOURS: quietHours.prefault('21-8'),
  DEALER_TEXTS_PER_DAY: wholeNumber(0, 1000).default(12),

  SMTP_URL: smtpUrl.optional(),
  MAIL_FROM: fromField(EMAIL_FIELD).optional(),
});

/** Each of these, when it applies, needs the settings that it lists. */
const DEPENDENT_SETTINGS = [
  ...GATEWAY_NEEDS,
  {
    when: (settings) => settings.S3_URL,
    needs: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
    because: 'S3_URL is set',
  },
  {
    when: (settings) => settings.ADMIN_EMAIL,
    needs: ['ADMIN_PASSWORD'],
    because: 'ADMIN_EMAIL is set',
  },
  {
    when: (settings) => settings.ADMIN_PASSWORD,
    needs: ['ADMIN_EMAIL'],
    because: 'ADMIN_PASSWORD is set',
  },
];

export function readSettings(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, name === 'ADMIN_PASSWORD' ? value : value?.trim()])
    .filter(([, value]) => value);
  const { data: settings, error } = SETTINGS.safeParse(Object.fromEntries(given));
  const problems = error
    ? error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`)
    : DEPENDENT_SETTINGS.filter(({ when }) => when(settings)).flatMap(({ needs, because }) =>
        needs.filter((name) => !settings[name]).map((name) => `${name}: needed because ${because}`),
      );
  if (problems.length) throw new OperatorError(`Wrong settings:\n  ${problems.join('\n  ')}`);
  return settings;
}
