import { type Kiosk, type KioskWithCode, kioskWithCode } from '@visitor-sign/core/kiosks';
import { useState } from 'react';
import { formatAgo, useNow, useUrlParams } from '@/features/console';
import { ListAndEditor, ListPage } from '@/features/editor';
import { useStrings } from '@/i18n';
import { KioskEditor } from './kiosk-editor';
import { kioskState, lastSeenAt, STATE_TONES } from './kiosk-state';
import { KioskPhoneWarning } from './phone-warning';
import { PinWarning } from './pin-warning';
import { strings } from './strings';
import { useKioskHealth } from './use-kiosk-health';
import { usePlaces } from './use-places';

function Kiosks() {
  const t = useStrings(strings);
  const now = useNow();
  const places = usePlaces();
  const [{ id: openId }] = useUrlParams<'id'>();
  const [created, setCreated] = useState<KioskWithCode>();
  useKioskHealth();
  const seen = (kiosk: Kiosk) => {
    const at = lastSeenAt(kiosk);
    return at ? formatAgo(at, now) : '';
  };
  return (
    <ListAndEditor
      resource="kiosks"
      icon="tablet"
      words={t}
      above={
        <>
          <PinWarning />
          {!openId && <KioskPhoneWarning />}
        </>
      }
      columns={[
        { key: 'label', title: t('label'), text: (kiosk) => kiosk.label },
        {
          key: 'place',
          flex: 1.5,
          title: t('entryPoint'),
          text: (kiosk) => places?.find((place) => place.value === kiosk.entryPointId)?.label ?? '',
        },
        {
          key: 'status',
          title: t('status'),
          text: (kiosk) => t(kioskState(kiosk, now)),
          tone: (kiosk) => STATE_TONES[kioskState(kiosk, now)],
        },
        {
          key: 'seen',
          title: t('lastSeen'),
          text: seen,
          rank: (kiosk) => -Date.parse(lastSeenAt(kiosk) ?? kiosk.createdAt),
        },
      ]}
      editor={(slot) => {
        const onSaved = (kiosk: Kiosk) => {
          if (!slot.record) setCreated(kioskWithCode.safeParse(kiosk).data);
          slot.onSaved(kiosk);
        };
        return <KioskEditor slot={{ ...slot, onSaved }} places={places} created={created} />;
      }}
    />
  );
}

export function KiosksScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <Kiosks />
    </ListPage>
  );
}
