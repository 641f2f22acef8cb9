import { translated } from '@visitor-sign/core/common';
import { useLanguage, useStrings } from '@/i18n';
import { Button, ChoiceRow, makeStyles, Notice, Row, Stack, useTheme } from '@/ui';
import type { WelcomeProps } from './props';
import { strings } from './strings';

const useStyles = makeStyles(({ colors, space, target, compact }) => ({
  main: { minHeight: target + space.md, flex: 1, paddingHorizontal: space.md },
  speak: { flexDirection: 'column', gap: 0, paddingHorizontal: space.md },
  types: { columnGap: space.xl },
  type: { flexGrow: 1, flexBasis: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  // As wide as its name needs, so that three short ones share a line and long ones wrap.
  fitted: { flexGrow: 1, flexBasis: 'auto', maxWidth: '100%' },
  other: { flexGrow: 1, flexBasis: 240 },
  lesser: {
    flexGrow: 1,
    flexBasis: compact ? 'auto' : 240,
    paddingHorizontal: space.md,
    borderColor: colors.hairline,
  },
}));

export function WaysIn({
  types,
  expressButtons = [],
  hasVoice,
  onAction,
  twoColumns,
}: WelcomeProps & { twoColumns: boolean }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const { language } = useLanguage();
  const shared = types.length === 3 ? styles.fitted : styles.half;
  return (
    <Stack gap={compact ? 'lg' : 'xxl'}>
      {types.length === 0 ? (
        <Notice title={t('noTypes')} message={t('noTypesDetail')} />
      ) : (
        <Stack gap="sm">
          <Row gap={compact ? 'sm' : 'lg'} wrap align="stretch">
            <Row gap="sm" align="stretch" style={styles.other}>
              <Button
                label={t('signIn')}
                style={styles.main}
                onPress={() => onAction?.({ kind: 'signIn' })}
              />
              {hasVoice && (
                <Button
                  variant="secondary"
                  small
                  icon="mic"
                  label={t('speak')}
                  spokenLabel={t('speakInstead')}
                  style={styles.speak}
                  onPress={() => onAction?.({ kind: 'voice' })}
                />
              )}
            </Row>
            <Button
              variant="secondary"
              icon="qr"
              label={t('invited')}
              style={styles.other}
              onPress={() => onAction?.({ kind: 'invitation' })}
            />
          </Row>
          <Row wrap align="stretch" style={styles.types}>
            {types.map((type) => (
              <ChoiceRow
                key={type.id}
                label={translated(type, 'name', language)}
                style={twoColumns ? shared : styles.type}
                onPress={() => onAction?.({ kind: 'signIn', typeId: type.id })}
              />
            ))}
          </Row>
        </Stack>
      )}
      <Stack gap="sm">
        <Row gap={compact ? 'sm' : 'lg'} wrap align="stretch">
          <Button
            variant="secondary"
            small
            icon="sign-out"
            label={t('signOut')}
            style={styles.lesser}
            onPress={() => onAction?.({ kind: 'signOut' })}
          />
          <Button
            variant="secondary"
            small
            icon="badge"
            label={t('employee')}
            style={styles.lesser}
            onPress={() => onAction?.({ kind: 'employee' })}
          />
        </Row>
        {expressButtons.length > 0 && (
          <Row role="group" aria-label={t('express')} gap="sm" justify="center" wrap>
            {expressButtons.map((button) => (
              <Button
                key={button.id}
                variant="quiet"
                small
                icon="bell"
                label={translated(button, 'label', language)}
                onPress={() => onAction?.({ kind: 'express', buttonId: button.id })}
              />
            ))}
            <Button
              variant="quiet"
              small
              icon="edit"
              label={t('withName')}
              onPress={() => onAction?.({ kind: 'namedExpress' })}
            />
          </Row>
        )}
      </Stack>
    </Stack>
  );
}
