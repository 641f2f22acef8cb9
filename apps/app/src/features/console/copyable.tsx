import { setStringAsync } from 'expo-clipboard';
import { defineEnglish, useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, makeStyles, Row, Stack, Text } from '@/ui';

const strings = defineEnglish({
  copy: 'Copy',
  copied: 'Copied',
  notCopied: 'Could not copy. Select the text and copy it yourself.',
});

export function Copyable({ text }: { text: string }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const copy = async () => {
    const copied = await setStringAsync(text).catch(() => false);
    toast(t(copied ? 'copied' : 'notCopied'), copied ? 'done' : 'error');
  };
  return (
    <Row gap="sm" pad="sm" style={styles.box}>
      <Stack grow padX="xs">
        <Text selectable tabular>
          {text}
        </Text>
      </Stack>
      <Button variant="secondary" small icon="copy" label={t('copy')} onPress={() => void copy()} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: { borderRadius: radius, backgroundColor: colors.sunken },
}));
