import { FIRST_DAY, type Period, PRESETS, presetPeriod } from '@visitor-sign/core/log';
import { localDay } from '@visitor-sign/core/time';
import { router } from 'expo-router';
import { offsetsOf, type UrlParams, useNow, useUrlParams } from '@/features/console';
import { useBuildings } from '@/features/visits';

/** The filters that are set in the dialog, and shown as chips. They have the API's names. */
export const FILTERS = [
  'entryPointId',
  'visitorTypeId',
  'hostUserId',
  'status',
  'channel',
  'kind',
  'flagged',
  'hour',
] as const;
export type FilterName = (typeof FILTERS)[number];

type ParamName = FilterName | 'period' | 'from' | 'to' | 'at' | 'buildingId' | 'q';
export type LogParams = UrlParams<ParamName>;

export const openLog = (params: LogParams): void =>
  router.push({
    pathname: '/admin/log',
    params: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined)),
  });

/** What the address asks for. A preset stays a preset there, so that a bookmark of "Today" is always today. */
export function useLogView() {
  const [params, setParams] = useUrlParams<ParamName>();
  const buildings = useBuildings();
  const { buildingId, q, from, to, at } = params;
  const clock = buildings.find(({ id }) => id === buildingId) ?? buildings[0];
  const now = useNow();
  // With several buildings in view it is the date of the one furthest ahead, so that no visit lies after "today".
  const clocks = buildingId || buildings.length === 0 ? [clock] : buildings;
  const today = localDay((instant) => Math.max(...clocks.map((one) => offsetsOf(one)(instant))), now);

  const undated = at || from || to || params.period === 'all';
  const preset = undated ? undefined : (PRESETS.find((name) => name === params.period) ?? 'last30');
  let period: Period | undefined = preset && presetPeriod(preset, today);
  if (!at && (from || to)) period = { from: from ?? FIRST_DAY, to: to ?? today };

  const inForce = FILTERS.filter((name) => params[name] !== undefined && (name !== 'hour' || period));
  const query: LogParams = { ...period, at, buildingId, q: q?.trim() || undefined };
  for (const name of inForce) query[name] = params[name];
  return {
    params,
    setParams,
    buildings,
    clock,
    today,
    preset,
    period,
    at: at && !Number.isNaN(Date.parse(at)) ? at : undefined,
    inForce,
    query,
    clear: (names: readonly ParamName[]) => setParams(Object.fromEntries(names.map((name) => [name, null]))),
  };
}

export type LogView = ReturnType<typeof useLogView>;
