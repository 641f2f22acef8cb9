import { analytics, analyticsQuery } from '@visitor-sign/core/analytics';
import { pageOf } from '@visitor-sign/core/common';
import { visitCount, visitFilter, visitQuery } from '@visitor-sign/core/log';
import { visit } from '@visitor-sign/core/visits';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { analyse } from './analytics.service.ts';
import { exportVisits } from './exports/visits.service.ts';
import { countVisits, listVisits } from './log.service.ts';

const exportRoute = (format: 'csv' | 'pdf', summary: string) =>
  route({
    method: 'GET',
    path: `/accounts/:accountId/visits.${format}`,
    summary,
    access: staff('reception'),
    query: visitFilter,
    handle: (call) => exportVisits(call, format, call.query),
  });

export const logRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/visits',
    summary: 'List visits, newest first. An employee gets only their own.',
    access: staff('employee'),
    query: visitQuery,
    response: pageOf(visit),
    handle: ({ ctx, caller, query }) => listVisits(ctx, caller, query),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/visit-count',
    summary: 'Count the visits that a filter matches',
    access: staff('reception'),
    query: visitFilter,
    response: visitCount,
    handle: ({ ctx, caller, query }) => countVisits(ctx, caller, query),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/analytics',
    summary: 'Count visits by day, hour, type, host and channel, against the period before',
    access: staff('reception'),
    query: analyticsQuery,
    response: analytics,
    handle: ({ ctx, caller, query }) => analyse(ctx, caller, query),
  }),
  exportRoute('csv', 'Export visits as CSV, with a column for each field'),
  exportRoute('pdf', 'Export visits as a PDF table. Too many are refused with `too_many_rows`.'),
];
