import type { Kiosk, KioskWithCode } from '@visitor-sign/core/kiosks';
import { useEffect, useState } from 'react';
import { errorMessage, useAction } from '@/features/console';
import { PairingCodePanel } from '@/features/kiosks';
import { ErrorState, LoadingState } from '@/ui';

interface PairingStepProps {
  entryPointId: string;
  /** Left unpaired by an earlier try, and taken up again so that reloads leave no trail of kiosks. */
  unpaired: Kiosk | undefined;
}

export function PairingStep({ entryPointId, unpaired }: PairingStepProps) {
  const [earlierId] = useState(unpaired?.id);
  const { mutate, data, error } = useAction('kiosks', (api, accountPath, id: string | undefined) =>
    id
      ? api.post<KioskWithCode>(`${accountPath}/kiosks/${id}/code`)
      : api.post<KioskWithCode>(`${accountPath}/kiosks`, { entryPointId }),
  );
  useEffect(() => mutate(earlierId), [mutate, earlierId]);

  if (data) return <PairingCodePanel kiosk={data} />;
  return error ? (
    <ErrorState message={errorMessage(error)} onRetry={() => mutate(unpaired?.id)} />
  ) : (
    <LoadingState />
  );
}
