import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStrings } from '@/i18n';
import { usePageTitle } from '@/platform/page-title';
import { Heading, makeStyles, OnField, Ornament, Screen, Stack, Text } from '@/ui';
import { strings } from './strings';

const PLATE_FROM_WIDTH = 900;

interface EntranceFrameProps {
  title: string;
  intro?: string;
  /** Shown on the door plate in place of the motto. The small plate of a narrow screen has neither. */
  aside?: ReactNode;
  /** A line above the title. */
  eyebrow?: string;
  children?: ReactNode;
}

/** The page around signing in and setting up: a door plate beside or above one narrow form. */
export function EntranceFrame({ title, intro, aside, eyebrow, children }: EntranceFrameProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const hasPlate = useWindowDimensions().width >= PLATE_FROM_WIDTH;
  usePageTitle(title);

  return (
    <View style={styles.page}>
      {hasPlate && (
        <View role="complementary" style={styles.field}>
          <OnField>
            <Stack grow align="center" justify="center" gap="xl" pad="xl" style={styles.plate}>
              <Text variant="greeting" align="center">
                {t('product')}
              </Text>
              <Ornament />
              {aside ?? <Text tone="muted">{t('motto')}</Text>}
            </Stack>
          </OnField>
        </View>
      )}
      <View style={styles.side}>
        <Screen centered width="narrow">
          <Stack gap="lg">
            {!hasPlate && (
              <View style={styles.smallField}>
                <OnField>
                  <Stack align="center" gap="sm" pad="lg" style={styles.plate}>
                    <Text variant="title">{t('product')}</Text>
                    <Ornament />
                  </Stack>
                </OnField>
              </View>
            )}
            <Stack gap="sm">
              {eyebrow && (
                <Text variant="caps" tone="muted">
                  {eyebrow}
                </Text>
              )}
              <Heading level={1}>{title}</Heading>
              {intro && <Text tone="muted">{intro}</Text>}
            </Stack>
            {children}
          </Stack>
        </Screen>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  field: { flex: 2, padding: space.xl, backgroundColor: colors.field },
  smallField: {
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius,
    backgroundColor: colors.field,
  },
  plate: { borderWidth: 1, borderColor: colors.brass },
  side: { flex: 3 },
}));
