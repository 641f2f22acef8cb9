export const FIELD_KINDS = ['text', 'essay', 'dropdown', 'radio', 'multi'] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const MAX_ANSWER_LENGTH = { text: 200, essay: 2000 } as const;

export const isChoice = (kind: FieldKind): kind is 'dropdown' | 'radio' | 'multi' =>
  kind !== 'text' && kind !== 'essay';
