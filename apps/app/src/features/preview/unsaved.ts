import { type VisitorType, visitorTypeInput } from '@visitor-sign/core/visitor-types';

/** What stands in for the server's part of a record that is only being previewed. */
export const UNSAVED = { id: 'unsaved', accountId: 'unsaved', createdAt: '1970-01-01T00:00:00Z' };

export const unsavedType = (settings: Partial<VisitorType>): VisitorType => ({
  ...visitorTypeInput.parse({ buildingId: UNSAVED.id, name: UNSAVED.id }),
  ...UNSAVED,
  ...settings,
});
