import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api';
import { translator } from '@/i18n';
import { toast } from '@/platform/toast';
import { strings } from './strings';

const t = translator(strings, 'en');

export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('unexpected');
  if (error.kind === 'unreachable') return t('unreachable');
  return error.code === 'not_permitted' ? t('refusedWrite') : error.message;
}

export function showError(error: unknown): void {
  toast(errorMessage(error), 'error');
}

/** Puts each of the server's complaints beside its input, and the summary in `root.server` for `FormError`. */
export function applyServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  Object.entries(fields)
    .filter(([path]) => get(form.getValues(), path) !== undefined)
    .forEach(([path, message], index) => {
      form.setError(path as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 });
    });
  form.setError('root.server', { type: 'server', message: errorMessage(error) });
}
