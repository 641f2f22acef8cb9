import { translated } from '@visitor-sign/core/common';
import { useLanguage, useStrings } from '@/i18n';
import { Button, ChoiceRow, makeStyles, Notice, Row, Stack } from '@/ui';
import type { WelcomeProps } from './props';
import { strings } from './strings';

const useStyles = makeStyles(({ space, target }) => ({
  main: { minHeight: target + space.md },
  types: { columnGap: space.xl },
  type: { flexGrow: 1, flexBasis: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  other: { flexGrow: 1, flexBasis: 240 },
}));

export function WaysIn({
  types,
  expressButtons = [],
  onAction,
  twoColumns,
}: WelcomeProps & { twoColumns: boolean }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { language } = useLanguage();
  return (
    <Stack gap="xl">
      {types.length === 0 ? (
        <Notice title={t('noTypes')} message={t('noTypesDetail')} />
      ) : (
        <Stack gap="xs">
          <Row gap="lg" wrap align="stretch">
            <Button
              label={t('signIn')}
              style={[styles.main, styles.other]}
              onPress={() => onAction?.({ kind: 'signIn' })}
            />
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
                style={twoColumns ? styles.half : styles.type}
                onPress={() => onAction?.({ kind: 'signIn', typeId: type.id })}
              />
            ))}
          </Row>
        </Stack>
      )}
      <Stack gap="sm">
        <Row gap="lg" wrap align="stretch">
          <Button
            variant="secondary"
            icon="sign-out"
            label={t('signOut')}
            style={styles.other}
            onPress={() => onAction?.({ kind: 'signOut' })}
          />
          <Button
            variant="secondary"
            icon="badge"
            label={t('employee')}
            style={styles.other}
            onPress={() => onAction?.({ kind: 'employee' })}
          />
        </Row>
        {expressButtons.length > 0 && (
          <Row role="group" aria-label={t('express')} gap="sm" justify="center" wrap>
            {expressButtons.map((button) => (
              <Button
                key={button.id}
                variant="quiet"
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
