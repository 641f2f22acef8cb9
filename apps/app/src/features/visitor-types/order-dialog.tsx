import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import { useState } from 'react';
import { errorMessage, useAction } from '@/features/console';
import { ItemRow, ItemRows, OrderButtons } from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Dialog, Notice } from '@/ui';
import { strings } from './strings';

export function OrderDialog({ types, onClose }: { types: VisitorTypeRecord[]; onClose(): void }) {
  const t = useStrings(strings);
  const [ordered, setOrdered] = useState(types);
  const save = useAction('visitor-types', (api, accountPath) =>
    Promise.all(ordered.map(({ id }, order) => api.patch(`${accountPath}/visitor-types/${id}`, { order }))),
  );
  const saved = () => {
    toast(t('ordered'), 'done');
    onClose();
  };
  const actions = (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button
        label={t('save')}
        busy={save.isPending}
        onPress={() => save.mutate(undefined, { onSuccess: saved })}
      />
    </>
  );
  return (
    <Dialog open title={t('orderTitle')} onClose={onClose} actions={actions}>
      <ItemRows>
        {ordered.map((type, index) => (
          <ItemRow key={type.id} label={type.name}>
            <OrderButtons
              count={ordered.length}
              index={index}
              name={type.name}
              removable={false}
              onEdit={setOrdered}
            />
          </ItemRow>
        ))}
      </ItemRows>
      {save.error && <Notice tone="danger" message={errorMessage(save.error)} />}
    </Dialog>
  );
}
