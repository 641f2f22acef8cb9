import type {
  SignOutSource,
  VisitChannel,
  VisitFlag,
  VisitKind,
  VisitStatus,
} from '@visitor-sign/core/visits';

export const STATUSES: Record<VisitStatus, string> = {
  signedIn: 'On site',
  held: 'Held',
  signedOut: 'Signed out',
  denied: 'Denied',
};

export const CHANNELS: Record<VisitChannel, string> = {
  kiosk: 'Kiosk',
  phone: 'Phone',
  voice: 'Voice',
  express: 'Express button',
  desk: 'Reception',
};

export const KINDS: Record<VisitKind, string> = {
  visitor: 'Visitor',
  employee: 'Employee',
  express: 'Express',
};

export const SIGN_OUTS: Record<SignOutSource, string> = {
  kiosk: 'Kiosk',
  phone: 'Phone',
  staff: 'Staff',
  auto: 'Automatic',
};

export const FLAGS: Record<VisitFlag, string> = {
  autoSignedOut: 'Signed out automatically',
  clockCorrected: 'Clock corrected',
  failedCheck: 'Failed a check',
  incomplete: 'Incomplete',
  signedInTwice: 'Signed in twice',
  heldLate: 'Held late',
};
