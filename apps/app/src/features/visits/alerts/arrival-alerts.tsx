import { MINUTE } from '@visitor-sign/core/time';
import type { Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { formatTime, line, PageNotice, useNow } from '@/features/console';
import { useStrings } from '@/i18n';
import { useBuilding } from '../buildings';
import { hostOf, nameOf } from '../describe';
import { useVisitDetail } from '../visit-actions';
import { byArrival } from '../visit-filters';
import { useVisitList } from '../visit-lists';
import { HeldBanner } from './held-banner';
import { strings } from './strings';

const VIP_IS_NEWS_FOR = 15 * MINUTE;

/** Drawn from the list and not from events, so that a reload or a gap in the socket loses no alert. */
export function HeldAlert({ brief = false }: { brief?: boolean }) {
  const held = useVisitList('onSite').data?.filter(({ status }) => status === 'held') ?? [];
  return held.length > 0 && <HeldBanner held={held.sort(byArrival)} brief={brief} />;
}

export function VipAlert() {
  const now = useNow();
  const onSite = useVisitList('onSite').data ?? [];
  const [dismissed, setDismissed] = useState<string[]>([]);
  const vip = onSite.find(
    ({ id, screening, status, inAt }) =>
      screening === 'vip' &&
      status === 'signedIn' &&
      now - Date.parse(inAt) < VIP_IS_NEWS_FOR &&
      !dismissed.includes(id),
  );
  return vip && <VipNotice visit={vip} onDismiss={() => setDismissed([...dismissed, vip.id])} />;
}

function VipNotice({ visit, onDismiss }: { visit: Visit; onDismiss(): void }) {
  const t = useStrings(strings);
  const building = useBuilding(visit.buildingId);
  const notes = useVisitDetail(visit.id).data?.watchMatches.map(({ note }) => note) ?? [];
  return (
    <PageNotice
      tone="good"
      icon="star"
      title={t('vipArrived', { name: nameOf(visit) })}
      message={line(visit.entryPointName, formatTime(visit.inAt, building), hostOf(visit), ...notes)}
      dismiss={{ label: t('dismiss'), onPress: onDismiss }}
    />
  );
}
