export * from './entering.ts';
export * from './follower.ts';
export * from './known.ts';
export * from './leavers.ts';
export * from './overlay.ts';
