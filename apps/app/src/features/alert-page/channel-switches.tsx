import type { AlertPage } from '@visitor-sign/core/host-replies';
import { useStrings } from '@/i18n';
import { Stack, Switch } from '@/ui';
import { strings } from './strings';

type Alerts = AlertPage['alerts'];
export type AlertSettings = Pick<Alerts, 'channels' | 'departures'>;

interface ChannelSwitchesProps {
  alerts: Alerts;
  onChange(alerts: AlertSettings): void;
}

export function ChannelSwitches({
  alerts: { channels, reachableBy, departures },
  onChange,
}: ChannelSwitchesProps) {
  const t = useStrings(strings);
  const inUse = reachableBy.filter((channel) => channels.includes(channel));
  return (
    <Stack>
      {reachableBy.map((channel) => {
        const last = inUse.length === 1 && inUse[0] === channel;
        const others = channels.filter((other) => other !== channel);
        return (
          <Switch
            key={channel}
            label={t(channel)}
            hint={last ? t('lastChannel') : undefined}
            value={channels.includes(channel)}
            disabled={last}
            onChange={(on) => onChange({ departures, channels: on ? [...others, channel] : others })}
          />
        );
      })}
      <Switch
        label={t('departures')}
        value={departures}
        onChange={(on) => onChange({ channels, departures: on })}
      />
    </Stack>
  );
}
