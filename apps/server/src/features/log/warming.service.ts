import { HOUR } from '@visitor-sign/core/time';
import type { Job } from '../../jobs/scheduler.ts';
import { listAccountIds } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { arrivalBefore } from './log.repository.ts';
import { indexOf, zonesOf } from './log.service.ts';
import { reachOf } from './search.model.ts';

/** A shorter log is read while its first reader waits, in about a tenth of a second. */
const LONG_LOG = 20_000;

/** Reads long logs into the index before anybody asks. */
export const warmIndexJob: Job = {
  name: 'warm-log-index',
  everyMs: HOUR,
  everywhere: true,
  async run(ctx) {
    for (const accountId of await listAccountIds(ctx.db.read)) {
      if ((await arrivalBefore(ctx.db.read, accountId, reachOf({}), LONG_LOG)) === undefined) continue;
      const zones = zonesOf(await configurationOf(ctx, { accountId }));
      await indexOf(ctx)
        .call('count', { accountId, zones, buildingIds: [], filter: {} })
        .catch((error) => {
          if (!ctx.closing.aborted) throw error;
        });
    }
    return false;
  },
};
