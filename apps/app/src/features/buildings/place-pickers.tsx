import { useMemo } from 'react';
import { type FieldProps, Select } from '@/ui';
import { countryOptions, zoneOption, zoneOptions } from './places';

interface PickerProps extends FieldProps {
  value: string | null | undefined;
  onChange(value: string): void;
}

export function TimeZonePicker(props: PickerProps) {
  const { value } = props;
  const zones = useMemo(zoneOptions, []);
  const unlisted = value && !zones.some((zone) => zone.value === value);
  return <Select {...props} options={unlisted ? [zoneOption(value), ...zones] : zones} />;
}

export function CountryPicker(props: PickerProps) {
  return <Select {...props} options={useMemo(countryOptions, [])} />;
}
