import type { Building } from '@visitor-sign/core/buildings';
import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Loaded, line, useList, useUrlParams } from '@/features/console';
import { ListAndEditor, ListPage } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Button, EmptyState, makeStyles, Row, Select } from '@/ui';
import { OrderDialog } from './order-dialog';
import { strings } from './strings';
import { TypeEditor } from './type-editor';

function TypesOf({ building, buildings }: { building: Building; buildings: Building[] }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [, setParams] = useUrlParams<'building' | 'id'>();
  const [ordering, setOrdering] = useState(false);
  const listed = useList('visitor-types', { buildingId: building.id }).data ?? [];
  const types = [...listed].sort((a, b) => a.order - b.order);
  const position = (type: VisitorTypeRecord) => types.findIndex(({ id }) => id === type.id) + 1;
  const steps = ({ fieldIds, agreementIds, signature, photo, vaccCheck }: VisitorTypeRecord) =>
    line(
      t('detailsStep'),
      fieldIds.length > 0 && t('fieldCount', { count: fieldIds.length }),
      agreementIds.length > 0 && t('agreementCount', { count: agreementIds.length }),
      signature && t('signature'),
      photo && t('photo'),
      vaccCheck && t('passStep'),
    );

  const above = (
    <Row gap="sm" justify="between">
      <View style={styles.building}>
        <Select
          label={t('building')}
          hideLabel
          options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
          value={building.id}
          onChange={(id) => setParams({ building: id, id: null })}
        />
      </View>
      {types.length > 1 && (
        <Button variant="quiet" small label={t('reorder')} onPress={() => setOrdering(true)} />
      )}
    </Row>
  );

  return (
    <>
      <ListAndEditor
        resource="visitor-types"
        buildingId={building.id}
        icon="badge"
        words={t}
        wide
        above={above}
        order="position"
        columns={[
          { key: 'name', title: t('name'), text: (type) => type.name, flex: 2 },
          { key: 'steps', title: t('steps'), text: steps, flex: 4 },
          { key: 'position', title: t('position'), text: (type) => String(position(type)), phone: 'hidden' },
        ]}
        editor={(slot) => (
          <TypeEditor
            slot={slot}
            buildingId={building.id}
            order={Math.max(-1, ...types.map((type) => type.order)) + 1}
          />
        )}
      />
      {ordering && <OrderDialog types={types} onClose={() => setOrdering(false)} />}
    </>
  );
}

function VisitorTypes() {
  const t = useStrings(strings);
  const [params] = useUrlParams<'building'>();
  const addBuilding = { label: t('addBuilding'), onPress: () => router.push('/admin/buildings?id=new') };
  return (
    <Loaded query={useList('buildings')}>
      {(buildings) => {
        const building = buildings.find(({ id }) => id === params.building) ?? buildings[0];
        if (building) return <TypesOf building={building} buildings={buildings} />;
        return (
          <EmptyState
            icon="building"
            title={t('noBuildingTitle')}
            message={t('noBuildingMessage')}
            action={addBuilding}
          />
        );
      }}
    </Loaded>
  );
}

export function VisitorTypesScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <VisitorTypes />
    </ListPage>
  );
}

const useStyles = makeStyles(() => ({ building: { flex: 1, maxWidth: 360 } }));
