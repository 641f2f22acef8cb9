export * from './desk.ts';
export * from './draft.ts';
export * from './machine.ts';
export * from './returning.ts';
export { endsEarly, screen as screenVisitor } from './screening.ts';
export * from './state.ts';
export * from './steps.ts';
