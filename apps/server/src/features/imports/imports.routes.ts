import {
  fileQuery,
  importProgress,
  importReport,
  inviteeFile,
  sampleProblems,
  staffImportQuery,
  watchImportQuery,
} from '@visitor-sign/core/imports';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { readUploaded } from './reading.service.ts';
import { progressOf } from './saving.service.ts';
import { importStaff } from './staff.service.ts';
import { importWatchlist } from './watchlist.service.ts';

export const importRoutes = [
  route({
    method: 'POST',
    path: '/accounts/:accountId/users/import',
    summary: 'Add and update users from the CSV or XLSX file that is the body. `dryRun=true` only previews.',
    access: staff('owner'),
    upload: true,
    query: staffImportQuery,
    response: importReport,
    handle: importStaff,
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/users/import',
    summary: 'Read how far a running import of users has come',
    access: staff('owner'),
    response: importProgress,
    handle: async ({ ctx, caller }) => progressOf(ctx, caller.accountId, 'staff'),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/watch-entries/import',
    summary: 'Add to the watchlist from the CSV or XLSX file that is the body. `dryRun=true` only previews.',
    access: staff('admin'),
    upload: true,
    query: watchImportQuery,
    response: importReport,
    handle: importWatchlist,
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/watch-entries/import',
    summary: 'Read how far a running import to the watchlist has come',
    access: staff('admin'),
    response: importProgress,
    handle: async ({ ctx, caller }) => progressOf(ctx, caller.accountId, 'watchlist'),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/pre-auths/import',
    summary: 'Read people to invite from the CSV or XLSX file that is the body. Nobody is invited yet.',
    access: staff('employee'),
    upload: true,
    query: fileQuery,
    response: inviteeFile,
    async handle(call) {
      const { source, rows, problems } = await readUploaded(call, { list: 'invitees', ...call.query });
      const people = rows.map(({ email, name, company, day }) => ({
        email,
        name: name || null,
        company,
        day,
      }));
      return { source, people, problems: sampleProblems(problems) };
    },
  }),
];
