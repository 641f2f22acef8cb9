import { defineEnglish, translator } from '@/i18n';

const strings = defineEnglish({
  title: 'E-mail',
  server: 'Server’s relay',
  viaServer:
    'E-mail goes through the relay that this server was started with. Fill this in only to use another.',
  viaOutbox: 'Nobody receives e-mail yet. Each one is saved as a file until you enter a mail server.',
  fillFor: 'Fill in for',
  microsoft: 'Microsoft 365',
  google: 'Google',
  from: 'Sender address',
  fromHint: 'Shown with your company’s name.',
  host: 'Mail server',
  hostExample: 'smtp.example.com',
  port: 'Port',
  security: 'Encryption',
  starttls: 'STARTTLS',
  tls: 'TLS',
  none: 'None',
  login: 'Login',
  method: 'Method',
  password: 'Password',
  oauth2: 'OAuth2',
  user: 'User name',
  userHint: 'The sender address, if left empty.',
  tokenUrl: 'Token address',
  tokenUrlHint: 'For Microsoft 365, put your tenant’s ID in place of TENANT-ID.',
  clientId: 'Client ID',
  clientSecret: 'Client secret',
  scope: 'Scope',
  refreshToken: 'Refresh token',
  refreshTokenHint: 'Google needs one. Microsoft 365 does not.',
  remove: 'Remove the mail server',
  removeMessage: 'E-mail goes through the server’s own relay if it has one, and otherwise reaches nobody.',
});

export const t = translator(strings, 'en');
