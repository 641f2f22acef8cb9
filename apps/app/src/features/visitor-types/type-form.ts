import type { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import type * as z from 'zod';
import type { DraftForm } from '@/features/editor';

export type TypeValues = z.input<typeof visitorTypeInput>;

/** What each section of the editor gets. */
export type SectionProps = Pick<DraftForm<TypeValues>, 'form' | 'values'>;
