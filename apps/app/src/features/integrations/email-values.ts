import type { Integrations, smtpInput } from '@visitor-sign/core/integrations';
import type * as z from 'zod';

export type EmailValues = z.input<typeof smtpInput>;

const BLANK = {
  host: '',
  port: 587,
  security: 'starttls',
  from: '',
  login: 'password',
  user: null,
  tokenUrl: null,
  clientId: null,
  scope: null,
} as const;

export const emailValuesOf = ({ smtp }: Integrations): EmailValues => ({
  ...BLANK,
  ...smtp,
  password: '',
  clientSecret: '',
  refreshToken: '',
});

export const PRESETS = {
  microsoft: {
    host: 'smtp.office365.com',
    port: 587,
    security: 'starttls',
    login: 'oauth2',
    tokenUrl: 'https://login.microsoftonline.com/TENANT-ID/oauth2/v2.0/token',
    scope: 'https://outlook.office365.com/.default',
  },
  google: {
    host: 'smtp.gmail.com',
    port: 587,
    security: 'starttls',
    login: 'password',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    scope: null,
  },
} satisfies Record<string, Partial<EmailValues>>;
