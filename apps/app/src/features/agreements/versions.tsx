import type { Agreement } from '@visitor-sign/core/agreements';
import { MAX_PAGE_SIZE, type Page, translated } from '@visitor-sign/core/common';
import { useState } from 'react';
import { Image, Linking } from 'react-native';
import { formatDateTime, Loaded, line, useAccountQuery } from '@/features/console';
import { AddButton, ItemRow, ItemRows, Section } from '@/features/editor';
import { useSession } from '@/features/session';
import { type Language, languageNames, languages, useStrings } from '@/i18n';
import { Dialog, Heading, makeStyles, Stack, Tabs, Text } from '@/ui';
import { strings } from './strings';

function VersionDialog({ version, onClose }: { version: Agreement; onClose(): void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { api } = useSession();
  const [language, setLanguage] = useState<Language>('en');
  const written = languages.filter(
    (each) => each === 'en' || Object.values(version.translations[each] ?? {}).some(Boolean),
  );
  const { videoUrl, diagramUrl } = version;
  const openVideo = (url: string) => void Linking.openURL(api.mediaUri(url));
  return (
    <Dialog open wide title={t('versionNumber', { number: version.version })} onClose={onClose}>
      {written.length > 1 && (
        <Tabs
          label={t('language')}
          options={written.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={setLanguage}
        />
      )}
      <Stack gap="sm" tabIndex={0}>
        <Heading level={3}>{translated(version, 'title', language)}</Heading>
        <Text selectable>{translated(version, 'body', language)}</Text>
      </Stack>
      {diagramUrl && (
        <Image
          source={{ uri: api.url(diagramUrl) }}
          alt={t('diagram')}
          resizeMode="contain"
          style={styles.diagram}
        />
      )}
      {videoUrl && <AddButton icon="play" label={t('openVideo')} onPress={() => openVideo(videoUrl)} />}
    </Dialog>
  );
}

export function Versions({ agreement }: { agreement: Agreement }) {
  const t = useStrings(strings);
  const [shown, setShown] = useState<Agreement>();
  const versions = useAccountQuery<Page<Agreement>>(
    'agreements',
    `agreements/${agreement.id}/versions?limit=${MAX_PAGE_SIZE}`,
  );
  return (
    <Section title={t('versions')} hint={t('versionsHint', { number: agreement.version })}>
      <Loaded query={versions}>
        {({ items }) => (
          <ItemRows>
            {items.map((version) => (
              <ItemRow
                key={version.version}
                label={t('versionNumber', { number: version.version })}
                detail={line(version.title, formatDateTime(version.createdAt))}
                onPress={() => setShown(version)}
              />
            ))}
          </ItemRows>
        )}
      </Loaded>
      {shown && <VersionDialog version={shown} onClose={() => setShown(undefined)} />}
    </Section>
  );
}

const useStyles = makeStyles(() => ({ diagram: { width: '100%', aspectRatio: 16 / 9 } }));
