import { worksEverywhere } from '@visitor-sign/core/users';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useUrlParams } from '@/features/console';
import { ListPage } from '@/features/editor';
import { useSession } from '@/features/session';
import { ChoiceRow, Divider, Heading, IconButton, makeStyles, Row, Stack, StatusTag } from '@/ui';
import type { IntegrationSection } from './section';
import { sections } from './sections';
import { shared } from './strings';

/** In a narrower window the pane stands over the list. */
const SIDE_BY_SIDE = 1100;

function SectionRow({
  section,
  selected,
  onPress,
}: {
  section: IntegrationSection;
  selected: boolean;
  onPress(): void;
}) {
  const summary = section.useSummary();
  return (
    <ChoiceRow
      label={section.title}
      selected={selected}
      trailing={summary && <StatusTag {...summary} />}
      style={useStyles().row}
      onPress={onPress}
    />
  );
}

function Sections() {
  const styles = useStyles();
  const everywhere = worksEverywhere(useSession().me.user);
  const beside = useWindowDimensions().width >= SIDE_BY_SIDE;
  const [{ id }, setParams] = useUrlParams<'id'>();
  const shown = sections.filter(({ perBuilding }) => everywhere || perBuilding);
  const open = shown.find((section) => section.id === id) ?? (beside ? shown[0] : undefined);
  const close = () => setParams({ id: null });
  const header = open && (
    <Row style={styles.row}>
      {!beside && <IconButton icon="back" label={shared('back')} onPress={close} />}
      <Stack grow padX={beside ? 'lg' : 'xs'}>
        <Heading level={2} focusOnMount={!beside}>
          {open.title}
        </Heading>
      </Stack>
    </Row>
  );
  return (
    <Row align="stretch" gap="xl" style={styles.fill}>
      {(beside || !open) && (
        <View style={beside ? styles.side : styles.fill}>
          <ScrollView>
            <Divider />
            {shown.map((section) => (
              <SectionRow
                key={section.id}
                section={section}
                selected={section === open}
                onPress={() => setParams({ id: section.id })}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {open && (
        <View key={open.id} style={styles.fill}>
          <open.Pane header={header} onClose={close} />
        </View>
      )}
    </Row>
  );
}

export function IntegrationsScreen() {
  return (
    <ListPage title={shared('title')} subtitle={shared('subtitle')}>
      <Sections />
    </ListPage>
  );
}

const useStyles = makeStyles(({ target, space }) => ({
  fill: { flex: 1 },
  side: { width: 296 },
  row: { minHeight: target + space.xs },
}));
