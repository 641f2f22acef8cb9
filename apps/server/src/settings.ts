import { resolve } from 'node:path';
import * as z from 'zod';

/** A fault that whoever starts the server can mend. It is printed as one line, with no stack. */
export class StartupError extends Error {}

const PORT_RANGE = 'must be a number from 0 to 65535';
const A_COUNT = 'must be a whole number, 0 or more';

const networks = z
  .string()
  .transform((list) => list.split(',').map((network) => network.trim()))
  .refine(
    (list) => list.every((network) => z.union([z.cidrv4(), z.cidrv6()]).safeParse(network).success),
    'must be a list of networks such as 10.1.0.0/16,127.0.0.1/32',
  )
  .default([]);

const environment = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(4380),
  HOST: z.string().optional(),
  VISITOR_SIGN_DATA: z.string().default('data'),
  VISITOR_SIGN_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://visitors.example.com' })
    .optional(),
  VISITOR_SIGN_TLS_CERT: z.string().optional(),
  VISITOR_SIGN_TLS_KEY: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address such as smtp://mail.example.com:587' })
    .optional(),
  VISITOR_SIGN_SPEECH_MODEL: z.string().default(resolve(import.meta.dirname, '../models/speech')),
  VISITOR_SIGN_INBOUND_SECRET: z.string().optional(),
  VISITOR_SIGN_WEBHOOK_NETWORKS: networks,
  VISITOR_SIGN_PROXY_NETWORKS: networks,
  VISITOR_SIGN_BACKUPS: z.string().optional(),
  VISITOR_SIGN_BACKUPS_KEPT: z.coerce.number(A_COUNT).int(A_COUNT).min(0, A_COUNT).default(14),
  VISITOR_SIGN_LOG: z
    .enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')
    .default('info'),
  VISITOR_SIGN_METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  SMTP_FROM: z.string().default('Visitor Sign <visitor-sign@localhost>'),
});

export function readSettings(variables: Record<string, string | undefined>, { lan = false } = {}) {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!result.success)
    throw new StartupError(
      result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '),
    );
  const env = result.data;
  return {
    port: env.PORT,
    host: env.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    lan,
    tlsCert: env.VISITOR_SIGN_TLS_CERT,
    tlsKey: env.VISITOR_SIGN_TLS_KEY,
    dataFolder: resolve(env.VISITOR_SIGN_DATA),
    publicUrl: env.VISITOR_SIGN_URL?.replace(/\/+$/, ''),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.SMTP_FROM,
    inboundSecret: env.VISITOR_SIGN_INBOUND_SECRET,
    proxyNetworks: env.VISITOR_SIGN_PROXY_NETWORKS,
    webhookNetworks: env.VISITOR_SIGN_WEBHOOK_NETWORKS,
    speechFolder: resolve(env.VISITOR_SIGN_SPEECH_MODEL),
    backupFolder: resolve(env.VISITOR_SIGN_BACKUPS ?? `${env.VISITOR_SIGN_DATA}/backups`),
    backupsKept: env.VISITOR_SIGN_BACKUPS_KEPT,
    logLevel: env.VISITOR_SIGN_LOG,
    metricsToken: env.VISITOR_SIGN_METRICS_TOKEN,
    webFolder: resolve(import.meta.dirname, '../../app/dist'),
  };
}

export type Settings = ReturnType<typeof readSettings>;
