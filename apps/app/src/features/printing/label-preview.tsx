import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { NO_PRINTER } from '@visitor-sign/core/printers';
import {
  type LabelKind,
  type LabelPicture,
  type PreviewInput,
  printerFor,
} from '@visitor-sign/core/printing';
import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { errorMessage, line, useList } from '@/features/console';
import { useSettledText } from '@/features/editor';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Dialog, LoadingState, makeStyles, Notice, Row, Stack, Text } from '@/ui';
import { modelNames, strings } from './strings';

const MM_PER_INCH = 25.4;
/** About life size on a desktop screen. */
const POINTS_PER_INCH = 110;

interface LabelPreviewProps {
  buildingId: string;
  kind: LabelKind;
  sample: Omit<PreviewInput, 'printer' | 'kind'>;
}

/** The server's own drawing, for the paper of the building's first printer. */
export function LabelPreview({ buildingId, kind, sample }: LabelPreviewProps) {
  const t = useStrings(strings);
  const modelName = useStrings(modelNames);
  const styles = useStyles();
  const { api, accountPath } = useSession();
  const [enlarged, setEnlarged] = useState(false);
  const doors = useList('entry-points', { buildingId }).data;
  const door = doors?.find((one) => printerFor(one, kind));
  const printer = (door && printerFor(door, kind)) ?? NO_PRINTER;
  const body = useSettledText(JSON.stringify({ ...sample, kind, printer, entryPointId: door?.id }));
  const preview = useQuery({
    queryKey: ['branding', 'label', body],
    queryFn: ({ signal }) =>
      api.post<LabelPicture>(`${accountPath}/label-preview`, JSON.parse(body), { signal }),
    placeholderData: keepPreviousData,
  });

  if (preview.error)
    return <Notice tone="caution" title={t('previewFailed')} message={errorMessage(preview.error)} />;
  if (!preview.data) return <LoadingState />;
  const { uri, width, height, dpi } = preview.data;
  const label = t(kind).toLowerCase();
  const title = t('previewOf', { label });
  const millimetres = (dots: number) => Math.round((dots / dpi) * MM_PER_INCH);
  const measures = t('measures', { width: millimetres(width), height: millimetres(height), dpi });
  return (
    <Stack>
      <View style={styles.table}>
        <Image
          source={{ uri }}
          alt={title}
          style={[styles.label, { maxWidth: (width / dpi) * POINTS_PER_INCH, aspectRatio: width / height }]}
        />
      </View>
      <Row gap="md" justify="between" wrap>
        <Text variant="hint">
          {line(measures, door && printer.model !== 'dialog' && modelName(printer.model))}
        </Text>
        <Button
          small
          variant="quiet"
          label={t('everyDot')}
          spokenLabel={t('everyDotOf', { label })}
          onPress={() => setEnlarged(true)}
        />
      </Row>
      <Dialog wide open={enlarged} title={title} onClose={() => setEnlarged(false)}>
        <Text variant="hint">{t('everyDotHint')}</Text>
        <ScrollView horizontal tabIndex={0}>
          <Image source={{ uri }} alt={title} style={{ width, height }} />
        </ScrollView>
      </Dialog>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  table: { alignItems: 'center', padding: space.lg, borderRadius: radius, backgroundColor: colors.sunken },
  label: { width: '100%', borderRadius: radius },
}));
