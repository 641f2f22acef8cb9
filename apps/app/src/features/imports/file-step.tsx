import { ENCODINGS, IMPORT_LIMITS, type Source } from '@visitor-sign/core/imports';
import type { ReactNode } from 'react';
import { errorMessage } from '@/features/console';
import { Button, EmptyState, Icon, LoadingState, Notice, Row, Select, Stack, Text } from '@/ui';
import { figure, t } from './strings';
import type { FilePreview } from './use-file-preview';

const megabytes = IMPORT_LIMITS.bytes / 2 ** 20;
const AUTOMATIC = 'automatic';
const ENCODING_OPTIONS = ([AUTOMATIC, ...ENCODINGS] as const).map((value) => ({ value, label: t(value) }));

interface FileStepProps<Answer extends { source: Source }> {
  reading: FilePreview<Answer>;
  /** Says which columns the file should have. */
  columns: string;
  children(answer: Answer): ReactNode;
}

/** Asks for a file, and shows how it was understood. */
export function FileStep<Answer extends { source: Source }>({
  reading,
  columns,
  children,
}: FileStepProps<Answer>) {
  const { file, tooLarge, preview, pick, encoding, readWith } = reading;
  if (!file)
    return (
      <EmptyState
        icon="upload"
        title={t('chooseTitle')}
        message={columns}
        action={{ label: t('choose'), onPress: pick }}
      >
        <Text variant="hint" align="center">
          {t('limits', { megabytes, rows: figure(IMPORT_LIMITS.rows) })}
        </Text>
      </EmptyState>
    );

  const source = preview.data?.source;
  const retry = { label: t('retry'), onPress: () => void preview.refetch() };
  return (
    <>
      <Stack gap="xs">
        <Row gap="sm">
          <Icon name="document" tone="muted" />
          <Stack grow>
            <Text variant="strong" lines={1}>
              {file.name}
            </Text>
          </Stack>
          <Button variant="quiet" small label={t('chooseAnother')} onPress={pick} />
        </Row>
        {source && (
          <Text variant="hint">
            {t('used', { headings: source.columns.map(({ heading }) => heading).join(', ') })}
          </Text>
        )}
        {source && source.ignored.length > 0 && (
          <Text variant="hint" lines={2}>
            {t('ignored', { headings: source.ignored.join(', ') })}
          </Text>
        )}
      </Stack>
      {source && source.sheets.length > 1 && (
        <Select
          label={t('sheet')}
          options={source.sheets.map((name) => ({ value: name, label: name }))}
          value={source.sheet}
          onChange={(sheet) => readWith({ sheet })}
        />
      )}
      {source?.sheet === null && (
        <Select
          label={t('encoding')}
          hint={t('encodingHint')}
          options={ENCODING_OPTIONS}
          value={encoding ?? AUTOMATIC}
          onChange={(value) => readWith({ encoding: value === AUTOMATIC ? undefined : value })}
        />
      )}
      {tooLarge && <Notice tone="danger" title={t('unreadable')} message={t('tooLarge', { megabytes })} />}
      {preview.isLoading && <LoadingState label={t('reading')} />}
      {preview.error && (
        <Notice tone="danger" title={t('unreadable')} message={errorMessage(preview.error)} action={retry} />
      )}
      {preview.data && children(preview.data)}
    </>
  );
}
