import { useStrings } from '@/i18n';
import { IconButton, Row } from '@/ui';
import { strings } from './strings';

interface OrderButtonsProps<Item> {
  items: readonly Item[];
  index: number;
  name: string;
  onChange(items: Item[]): void;
  removable?: boolean;
}

/** Moves one of a list's items up or down, or takes it out. */
export function OrderButtons<Item>({
  items,
  index,
  name,
  onChange,
  removable = true,
}: OrderButtonsProps<Item>) {
  const t = useStrings(strings);
  const others = items.filter((_, position) => position !== index);
  const moveTo = (position: number) =>
    onChange([...others.slice(0, position), ...items.slice(index, index + 1), ...others.slice(position)]);
  return (
    <Row>
      <IconButton
        icon="chevron-up"
        label={t('moveUp', { name })}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('moveDown', { name })}
        disabled={index === items.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      {removable && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('remove', { name })}
          onPress={() => onChange(others)}
        />
      )}
    </Row>
  );
}
