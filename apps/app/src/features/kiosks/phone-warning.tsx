import type { ServerInfo } from '@visitor-sign/core/diagnostics';
import { phoneObstacle } from '@visitor-sign/core/phone';
import { useAccountQuery, useList } from '@/features/console';
import { useSession } from '@/features/session';
import { defineEnglish, useStrings } from '@/i18n';
import { Notice } from '@/ui';

const strings = defineEnglish({
  title: 'Visitors’ phones cannot use the QR code',
  unsafeTitle: 'Visitors’ details would travel unencrypted',
  loopback: 'It points to {address}, which works only on this computer.',
  private: 'It points to {address}, which works only for phones on your own network that trust the server.',
  unencrypted: 'The QR code for phones points to {address}, where a phone also withholds its camera.',
  remedy:
    'Set VISITOR_SIGN_URL on the server to a public HTTPS address, or turn phone sign-in off under Buildings.',
});

/** Shows nothing where phones can use the link. */
export function PhoneWarning({ link }: { link: string }) {
  const t = useStrings(strings);
  const obstacle = phoneObstacle(link);
  if (!obstacle) return null;
  const address = link.split('/', 3).join('/');
  return (
    <Notice
      tone="caution"
      icon="qr"
      title={t(obstacle === 'unencrypted' ? 'unsafeTitle' : 'title')}
      message={`${t(obstacle, { address })} ${t('remedy')}`}
    />
  );
}

export function KioskPhoneWarning() {
  const { api } = useSession();
  const server = useAccountQuery<ServerInfo>('kiosks', 'server').data;
  const offered = useList('buildings').data?.some((building) => building.phoneSignIn);
  // Without a public address, a kiosk uses the one that it reaches the server by, as this console does.
  return server && offered ? <PhoneWarning link={server.publicUrl ?? api.url('')} /> : null;
}
