import { MEDIA_LIMITS, type Media } from '@visitor-sign/core/branding';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { errorMessage } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { pickFile } from '@/platform/file-picker';
import { Button, Field, Icon, makeStyles, Row } from '@/ui';
import { strings } from './strings';

const VIDEO_FILE = /\.(mp4|webm)$/;

interface MediaFieldProps {
  label: string;
  kind: 'image' | 'video';
  hint?: string;
  error?: string;
  /** The colour that the picture will stand on, for its thumbnail. */
  ground?: string;
  /** The uploaded file's path on the server. */
  value: string | null | undefined;
  onChange(value: string | null): void;
}

/** Uploads a picture or video at once. It takes effect when the form around it is saved. */
export function MediaField({ label, kind, hint, error, ground, value, onChange }: MediaFieldProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { api, accountPath } = useSession();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const megabytes = MEDIA_LIMITS[kind] / 2 ** 20;

  const upload = async () => {
    try {
      const file = await pickFile(kind);
      if (!file) return;
      if (file.size > MEDIA_LIMITS[kind]) return setRefusal(t('tooLarge', { file: file.name, megabytes }));
      setRefusal(undefined);
      setBusy(true);
      const { url } = await api.upload<Media>(`${accountPath}/media`, file);
      // The server takes pictures and videos alike, and names each by what it really is.
      if (VIDEO_FILE.test(url) === (kind === 'video')) onChange(url);
      else setRefusal(t(kind === 'video' ? 'notVideo' : 'notImage', { file: file.name }));
    } catch (failure) {
      setRefusal(errorMessage(failure));
    } finally {
      setBusy(false);
    }
  };
  const remove = () => {
    setRefusal(undefined);
    onChange(null);
  };
  const named = (action: string) => ({
    label: action,
    spokenLabel: t('actionOn', { action, name: label.toLowerCase() }),
  });
  const rules = t(kind === 'image' ? 'imageRules' : 'videoRules', { megabytes });

  return (
    <Field label={label} hint={hint ? `${hint} ${rules}` : rules} error={refusal ?? error}>
      {(access) => (
        <Row role="group" {...access} gap="sm" wrap>
          <View style={[styles.thumbnail, value && ground ? { backgroundColor: ground } : null]}>
            {value && kind === 'image' ? (
              <Image source={{ uri: api.url(value) }} alt={label} resizeMode="contain" style={styles.image} />
            ) : (
              <Icon name={value ? 'play' : kind} tone={value ? 'brand' : 'muted'} />
            )}
          </View>
          <Button
            variant="secondary"
            small
            icon="upload"
            {...named(t(value ? 'replace' : 'upload'))}
            busy={busy}
            onPress={() => void upload()}
          />
          {value ? <Button variant="quiet" small {...named(t('removeFile'))} onPress={remove} /> : null}
        </Row>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  thumbnail: {
    width: 96,
    height: 64,
    marginEnd: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
  image: { width: '100%', height: '100%' },
}));
