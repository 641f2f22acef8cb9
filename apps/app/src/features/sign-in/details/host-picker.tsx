import type { Host } from '@visitor-sign/core/flow';
import { memo, type Ref, useEffect, useRef, useState } from 'react';
import { type HostInstance, Keyboard, View } from 'react-native';
import { useStrings } from '@/i18n';
import { moveFocusTo } from '@/platform/access';
import { useLatest } from '@/platform/use-latest';
import {
  Avatar,
  Button,
  ChoiceRow,
  Field,
  type FieldProps,
  makeStyles,
  Notice,
  Stack,
  Text,
  TextField,
  type TextFieldHandle,
} from '@/ui';
import type { HostSearch } from '../ports';
import { useReveal } from '../reveal';
import { strings } from './strings';
import { useHostSearch } from './use-host-search';

export type HostPickerProps = FieldProps & {
  value: Host | null;
  onChange: (host: Host | null) => void;
  search: HostSearch;
  /** Whether a name is typed and not yet picked. */
  onSearching?: (searching: boolean) => void;
  autoFocus?: boolean;
  inputRef?: Ref<TextFieldHandle>;
};

const useStyles = makeStyles(({ colors, space, radius }) => ({
  // For a screen reader, whose user cannot see the rows appear.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.sm,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

type ChosenProps = { field: FieldProps; host: Host; justPicked: boolean; onClear: () => void };

function Chosen({ field, host, justPicked, onClear }: ChosenProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const ref = useRef<HostInstance>(null);
  useEffect(() => {
    if (justPicked && ref.current) moveFocusTo(ref.current);
  }, [justPicked]);
  return (
    <Field {...field}>
      {(access) => (
        <View ref={ref} role="group" {...access} style={styles.chosen}>
          <Avatar name={host.name} />
          <Stack grow>
            <Text variant="strong">{host.name}</Text>
            {host.department ? <Text variant="hint">{host.department}</Text> : null}
          </Stack>
          <Button variant="quiet" small label={t('change')} onPress={onClear} />
        </View>
      )}
    </Field>
  );
}

const Match = memo(({ host, onPick }: { host: Host; onPick: (host: Host) => void }) => (
  <ChoiceRow
    label={host.name}
    detail={host.department ?? undefined}
    leading={<Avatar name={host.name} />}
    onPress={() => onPick(host)}
  />
));

/** Finds a host by name. It shows nobody until a name is typed. */
export function HostPicker(props: HostPickerProps) {
  const { value, onChange, search, onSearching, autoFocus, inputRef, ...field } = props;
  const t = useStrings(strings);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [used, setUsed] = useState(false);
  const { hosts, status, find } = useHostSearch(search);
  const frame = useReveal(hosts.length);
  const type = (typed: string) => {
    setQuery(typed);
    onSearching?.(typed.trim() !== '');
    find(typed);
  };
  const pick = (host: Host | null) => {
    Keyboard.dismiss();
    setUsed(true);
    type('');
    onChange(host);
  };
  const pickMatch = useLatest(pick);
  if (value) return <Chosen field={field} host={value} justPicked={used} onClear={() => pick(null)} />;

  const [first] = hosts;
  const retry = { label: t('searchAgain'), onPress: () => find(query) };
  return (
    <View ref={frame} collapsable={false}>
      <TextField
        {...field}
        ref={inputRef}
        kind="search"
        autofill={false}
        autoFocus={autoFocus || used}
        maxLength={200}
        placeholder={t('hostPlaceholder')}
        value={query}
        onChange={type}
        onSubmit={first && hosts.length === 1 ? () => pick(first) : undefined}
      />
      <Text live style={styles.unseen}>
        {first ? t('hostsFound', { count: hosts.length }) : ''}
      </Text>
      {/* Keyed by place, since changing a row's words is much quicker than making a row. */}
      {hosts.map((host, place) => (
        <Match key={place} host={host} onPick={pickMatch} />
      ))}
      {status === 'failed' && (
        <Stack padY="sm">
          <Notice tone="caution" message={t('searchFailed')} action={retry} />
        </Stack>
      )}
      {!first && (status === 'done' || status === 'searching') && (
        <Stack padY="sm">
          <Text variant="hint" live>
            {t(status === 'done' ? 'noHost' : 'searching')}
          </Text>
        </Stack>
      )}
    </View>
  );
}
