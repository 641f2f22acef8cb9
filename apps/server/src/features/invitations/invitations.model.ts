import type { Language } from '@visitor-sign/core/common';
import type { Answers, Form, PersonDetails } from '@visitor-sign/core/forms';
import { type Standing, standingOn } from '@visitor-sign/core/invitations';
import { localDay } from '@visitor-sign/core/time';
import { type Arrival, writeCode } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import type { Bit } from '../../db/tables.ts';
import { buildings, type Configuration, visitorTypes } from '../configuration/index.ts';
import { shortCode } from '../notifications/index.ts';

/** What a visitor gave beforehand. */
export interface Registration extends Pick<PersonDetails, 'phone' | 'company'> {
  answers: Answers;
  /** The questions that they saw, answered or not. */
  askedFieldIds: string[];
  agreementVersions: Record<string, number>;
  signed: boolean;
  photo: 'given' | 'declined' | 'notAsked';
  remember: boolean;
}

/** The large part of a registration, which only a sign-in reads. */
export type Attachments = Pick<Arrival, 'signature' | 'photo'>;

export interface StoredInvitation {
  id: string;
  accountId: string;
  buildingId: string;
  visitorTypeId: string | null;
  hostUserId: string;
  /** A user or an API key. */
  createdBy: string;
  personEmail: string;
  personName: string | null;
  company: string | null;
  validFrom: string;
  validTo: string;
  time: string | null;
  note: string | null;
  language: Language;
  /** Counts the changes that the visitor was told of, for their calendar. */
  sequence: number;
  /** It matched the watchlist, and nobody has acknowledged that. */
  flagged: Bit;
  registration: Registration | null;
  cancelledAt: number | null;
  createdAt: number;
}

/** The link opens the visitor's details, so the QR code, which is held up in a lobby, is a different secret. */
export const LINK_PAGE = 'i';
export const DOOR_CODE = 'invite';

export const doorCode = (ctx: Context, { id }: StoredInvitation): string => shortCode(ctx, DOOR_CODE, id);

export const qrText = (ctx: Context, invitation: StoredInvitation): string =>
  writeCode({ kind: 'invite', value: doorCode(ctx, invitation) });

export const todayAt = (ctx: Context, config: Configuration, buildingId: string): string =>
  localDay(config.offsetsOf(buildingId), ctx.now());

export const isCancelled = (config: Configuration, { cancelledAt, buildingId }: StoredInvitation): boolean =>
  cancelledAt !== null || !config.active(buildings, buildingId);

export function standingOf(ctx: Context, config: Configuration, invitation: StoredInvitation): Standing {
  const cancelled = isCancelled(config, invitation);
  return standingOn(todayAt(ctx, config, invitation.buildingId), { ...invitation, cancelled });
}

export const isOver = (standing: Standing): boolean => standing === 'cancelled' || standing === 'expired';

/** The building's first form stands in for a type that has been removed. */
export function formFor(
  config: Configuration,
  { visitorTypeId, buildingId }: StoredInvitation,
): Form | undefined {
  return config.active(visitorTypes, visitorTypeId)
    ? config.formOf(visitorTypeId)
    : config.forms(buildingId)[0];
}

export const buildingNameOf = (config: Configuration, { buildingId }: StoredInvitation): string =>
  config.find(buildings, buildingId)?.name ?? '';
