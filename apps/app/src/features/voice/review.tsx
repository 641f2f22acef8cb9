import { contactKinds } from '@visitor-sign/core/flow';
import { detailsOf, shownFor } from '@visitor-sign/core/voice';
import { PrivacyLink } from '@/features/privacy-notice';
import { useStrings } from '@/i18n';
import { Checkbox, Icon, makeStyles, Row, Stack, Text, Touchable } from '@/ui';
import type { TalkProps } from './answers';
import { strings } from './strings';

const useStyles = makeStyles(({ colors, space }) => ({
  list: { columnGap: space.xl },
  // Two to a line where there is room, which keeps "Remember me" in view.
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));

/** Every detail at a glance, with the prefilled ones that were not asked. */
export function Review({ flow: { state, send }, dispatch }: TalkProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row wrap align="stretch" style={styles.list}>
        {detailsOf(state.form).map((detail) => {
          const { path, label } = detail;
          const answer = shownFor(state, detail);
          return (
            <Touchable
              key={path}
              style={styles.row}
              onPress={() => dispatch({ kind: 'give', answer: { value: path, label } })}
            >
              <Stack grow>
                <Text variant="hint">{label}</Text>
                <Text tone={answer ? 'ink' : 'muted'} lines={3}>
                  {answer || t('noAnswer')}
                </Text>
              </Stack>
              <Icon name="edit" tone="muted" />
            </Touchable>
          );
        })}
      </Row>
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
