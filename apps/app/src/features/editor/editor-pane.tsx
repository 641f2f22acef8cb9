import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useStrings } from '@/i18n';
import { Button, IconButton, makeStyles, Row, Stack, Text } from '@/ui';
import { FormStatus } from './form-status';
import { PaneFrame } from './pane-frame';
import { strings } from './strings';
import type { DraftForm } from './use-draft-form';

/** From this width the preview stands beside the inputs, and below them otherwise. */
const TWO_COLUMNS = 780;

interface EditorPaneProps<Values extends FieldValues> {
  draft: DraftForm<Values>;
  label: string;
  header?: ReactNode;
  /** At the other end of the bar from Save. */
  secondary?: ReactNode;
  saveLabel?: string;
  warning?: string;
  canSave: boolean;
  preview?: ReactNode;
  /** The preview's share of the width, where the inputs have 1. */
  previewShare?: number;
  children: ReactNode;
}

export function EditorPane<Values extends FieldValues>({
  draft,
  label,
  header,
  secondary,
  saveLabel,
  warning,
  canSave,
  preview,
  previewShare = 0.7,
  children,
}: EditorPaneProps<Values>) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scroller = useRef<ScrollViewInstance>(null);
  const beside = Boolean(preview) && width >= TWO_COLUMNS;
  return (
    <PaneFrame
      role="form"
      aria-label={label}
      header={header}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Row align="stretch" style={styles.fill}>
        <ScrollView ref={scroller} style={styles.fill} keyboardShouldPersistTaps="handled">
          <View style={styles.inputs}>{children}</View>
          {preview && !beside ? <View style={[styles.preview, styles.below]}>{preview}</View> : null}
        </ScrollView>
        {beside && (
          <View style={[styles.beside, { flex: previewShare }]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.preview}>
              {preview}
            </ScrollView>
          </View>
        )}
      </Row>
      <Stack gap="sm" style={styles.bar}>
        <FormStatus draft={draft} warning={warning} />
        <Row gap="sm">
          {secondary}
          <Stack grow>
            <Text variant="hint" align="end" lines={2}>
              {draft.dirty ? t('unsaved') : ''}
            </Text>
          </Stack>
          {preview && width > 0 && !beside ? (
            <IconButton icon="eye" label={t('toPreview')} onPress={() => scroller.current?.scrollToEnd()} />
          ) : null}
          <Button
            label={saveLabel ?? t('save')}
            busy={draft.form.formState.isSubmitting}
            disabled={!canSave}
            onPress={draft.submit}
          />
        </Row>
      </Stack>
    </PaneFrame>
  );
}

const useStyles = makeStyles(({ colors, space, compact, column }) => {
  const gutter = compact ? space.lg : space.xl;
  const rule = { borderColor: colors.hairline };
  return {
    fill: { flex: 1 },
    inputs: { gap: space.lg, padding: gutter, maxWidth: column + 2 * gutter },
    preview: { flexGrow: 1, padding: space.lg },
    beside: { ...rule, borderStartWidth: 1, backgroundColor: colors.ground },
    below: { ...rule, borderTopWidth: 1, backgroundColor: colors.ground },
    bar: { ...rule, borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  };
});
