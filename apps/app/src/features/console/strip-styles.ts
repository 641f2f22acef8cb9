import { makeStyles } from '@/ui';

/** The first line of a strip above a page, which starts where the page's own text does. */
export const useStripStyles = makeStyles(({ space, compact }) => ({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: compact ? space.lg : space.xxl,
    paddingEnd: space.md,
    outlineOffset: -2,
  },
}));
