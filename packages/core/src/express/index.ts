export * from './on-offer.ts';
