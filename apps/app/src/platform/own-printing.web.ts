import type { OwnPrinting } from './own-printing';

export const ownPrinting: OwnPrinting | null = null;
