import type { User } from '@visitor-sign/core/users';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { printPass } from '@/platform/print';
import { toast } from '@/platform/toast';
import { Button, makeStyles, Ornament, QrCode, Stack, Text } from '@/ui';
import { strings } from './strings';

const QR_SIZE = 184;

export function StaffPass({ user, code }: { user: Pick<User, 'name' | 'department'>; code: string }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { account } = useSession().me;
  const lines = [user.department, account.name].flatMap((line) => line ?? []);
  const print = () =>
    printPass({ title: user.name, lines, code }).catch(() => toast(t('printFailed'), 'error'));
  return (
    <Stack gap="lg" style={styles.column}>
      <Stack gap="md" pad="xl" align="center" style={styles.pass}>
        <Text variant="caps" align="center">
          {account.name}
        </Text>
        <Text variant="title" align="center">
          {user.name}
        </Text>
        <Ornament />
        <QrCode value={code} size={QR_SIZE} label={t('passOf', { name: user.name })} />
      </Stack>
      <Button variant="secondary" icon="printer" label={t('print')} onPress={() => void print()} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  column: { maxWidth: 360 },
  pass: { borderWidth: 1, borderColor: colors.brass, borderRadius: radius, backgroundColor: colors.surface },
}));
