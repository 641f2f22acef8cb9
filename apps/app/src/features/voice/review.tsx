import { contactKinds } from '@visitor-sign/core/flow';
import { detailsOf, shownFor } from '@visitor-sign/core/voice';
import { PrivacyLink } from '@/features/privacy-notice';
import { useStrings } from '@/i18n';
import { Checkbox, Divider, Icon, makeStyles, Stack, Text, Touchable } from '@/ui';
import type { TalkProps } from './answers';
import { strings } from './strings';

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  label: { flex: 2 },
  answer: { flex: 3 },
}));

/** Every detail at a glance, with the prefilled ones that were not asked. */
export function Review({ flow: { state, send }, dispatch }: TalkProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Stack>
        <Divider />
        {detailsOf(state.form).map((detail) => {
          const { path, label } = detail;
          const answer = shownFor(state, detail);
          return (
            <Touchable
              key={path}
              style={styles.row}
              onPress={() => dispatch({ kind: 'give', answer: { value: path, label } })}
            >
              <Text variant="hint" style={styles.label}>
                {label}
              </Text>
              <Text tone={answer ? 'ink' : 'muted'} lines={3} style={styles.answer}>
                {answer || t('noAnswer')}
              </Text>
              <Icon name="edit" tone="muted" />
            </Touchable>
          );
        })}
      </Stack>
      {state.form && contactKinds(state.form.type).length > 0 && (
        <Checkbox
          label={t('remember')}
          hint={t('rememberHint')}
          value={state.visitor.remember}
          onChange={(remember) => send({ kind: 'remember', remember })}
        />
      )}
      <PrivacyLink />
    </Stack>
  );
}
