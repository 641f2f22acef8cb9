import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Message } from '@/features/visitor-page';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { useExplanation } from '../refused';
import type { Entry, Sitting } from '../sitting/sitting';
import { CallReception } from './call-reception';
import { strings } from './strings';

type UndeliveredProps = { sitting: Sitting; entry: Entry; picker: ReactNode };

/** A sign-in that the server does not have. Only a denial, which the phone itself decided, is told already. */
export function Undelivered({ sitting, entry, picker }: UndeliveredProps) {
  const t = useStrings(strings);
  const explain = useExplanation();
  const refusal = useStore(sitting.store, (state) => state.refusal);
  if (entry.unsent?.outcome === 'denied')
    return (
      <Message
        icon="info"
        title={entry.title ?? t('denied')}
        detail={entry.message ?? t('findStaff')}
        above={picker}
      />
    );
  return (
    <Message icon="offline" title={t('undelivered')} detail={t('undeliveredDetail')} above={picker}>
      {refusal ? (
        <Notice tone="danger" message={explain(refusal)} />
      ) : (
        <Notice icon="refresh" message={t('trying')} />
      )}
      <CallReception phone={sitting.door.receptionPhone} />
    </Message>
  );
}
