import { localDay, tableOffsets } from '@visitor-sign/core/time';
import type { PassFacts } from '../ports';

export { gatherChunk, judgePass } from '@visitor-sign/core/passes';

export const todayOf = ({ offsets, now }: PassFacts): string => localDay(tableOffsets(offsets), now());
