import type { User } from '@visitor-sign/core/users';
import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { fetchList, useList } from '@/features/console';
import { Preview, UNSAVED, unsavedType, VisitorFrame } from '@/features/preview';
import { useSession } from '@/features/session';
import { SignInPreview } from '@/features/sign-in';
import { PassSamples, usePreviewPassFacts } from '@/features/vaccination';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import type { TypeValues } from './type-form';

/** Only what shapes the visitor's steps, since the preview starts again with every change to it. */
const stepSettings = visitorTypeInput.pick({
  buildingId: true,
  host: true,
  email: true,
  phone: true,
  company: true,
  fieldIds: true,
  agreementIds: true,
  photo: true,
  signature: true,
  vaccCheck: true,
  vaccToleranceDays: true,
  vaccTrust: true,
  vaccMessage: true,
  translations: true,
});

const inOrder = <Item extends { id: string }>(ids: string[], items: Item[] = []) =>
  ids.flatMap((id) => items.filter((item) => item.id === id));

export function TypePreview({ values }: { values: TypeValues }) {
  const t = useStrings(strings);
  const { api, accountPath } = useSession();
  const type = unsavedType(stepSettings.safeParse(values).data ?? {});
  const { buildingId } = type;
  const building = useList('buildings').data?.find(({ id }) => id === buildingId);
  const fields = inOrder(type.fieldIds, useList('fields').data);
  const agreements = inOrder(type.agreementIds, useList('agreements').data);
  const passFacts = usePreviewPassFacts(buildingId);
  return (
    <Preview hint={t('previewHint')}>
      {(language) => (
        <VisitorFrame language={language} tall>
          <SignInPreview
            form={{ version: UNSAVED.id, type, fields, agreements }}
            country={building?.country ?? null}
            searchHosts={(q, limit) => fetchList<User>(api, `${accountPath}/users`, { q, limit, buildingId })}
            {...{ passFacts, PassSamples }}
            mediaUri={api.mediaUri}
          />
        </VisitorFrame>
      )}
    </Preview>
  );
}
