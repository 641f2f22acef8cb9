import type { Branding } from '@visitor-sign/core/branding';
import type { Brand } from '@/ui';

export const brandOf = ({ primaryColor }: Branding): Brand => ({ brand: primaryColor, field: primaryColor });
