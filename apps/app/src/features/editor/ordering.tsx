import { useStrings } from '@/i18n';
import { IconButton, Row } from '@/ui';
import { strings } from './strings';

interface OrderButtonsProps<Item> {
  index: number;
  count: number;
  name: string;
  /** Gets what to do to the list, so that a row need not be redrawn when another one changes. */
  onEdit(edit: (items: Item[]) => Item[]): void;
  removable?: boolean;
}

/** Moves one of a list's items up or down, or takes it out. */
export function OrderButtons<Item>({
  index,
  count,
  name,
  onEdit,
  removable = true,
}: OrderButtonsProps<Item>) {
  const t = useStrings(strings);
  const without = (items: Item[]) => items.filter((_, position) => position !== index);
  const moveTo = (position: number) =>
    onEdit((items) => {
      const others = without(items);
      return [...others.slice(0, position), ...items.slice(index, index + 1), ...others.slice(position)];
    });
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
        disabled={index === count - 1}
        onPress={() => moveTo(index + 1)}
      />
      {removable && (
        <IconButton icon="close" tone="muted" label={t('remove', { name })} onPress={() => onEdit(without)} />
      )}
    </Row>
  );
}
