export * from './at-the-door.ts';
export * from './days.ts';
export * from './invitations.schema.ts';
export * from './invitees.ts';
export * from './left-to-ask.ts';
export * from './visitor.schema.ts';
