import { type EmergencyAction, MAX_REPLACED, type Safety } from './facts.schema.ts';
import type { RollCallRow } from './marks.ts';
import type { Mark } from './roll-call.schema.ts';
import type { Ongoing } from './view.ts';

export const idsOf = (marks: readonly Mark[]) => marks.slice(-MAX_REPLACED).map(({ id }) => id);

/** A warden's mark overrules all that the row showed them. */
export function markAction({ id }: Ongoing, row: RollCallRow, state: Safety): EmergencyAction {
  return {
    kind: 'rollCallMark',
    emergencyId: id,
    personId: row.person.id,
    state,
    replaces: idsOf(row.heads),
  };
}

/** Says that a warden has read the row's texts, and leaves the person where they stand. */
export function readAction({ id }: Ongoing, { person, heads }: RollCallRow): EmergencyAction {
  const read = heads.filter(({ attention }) => attention);
  const stated = (['needsHelp', 'missing'] as const).find((state) =>
    read.some((mark) => mark.state === state),
  );
  return {
    kind: 'rollCallMark',
    emergencyId: id,
    personId: person.id,
    state: stated ?? null,
    replaces: idsOf(read),
  };
}

export function endAction({ id, status, seen, drill }: Ongoing, offline: boolean): EmergencyAction {
  return { kind: 'emergencyEnd', emergencyId: id, offline: offline || status === 'unsent', seen, drill };
}
