import type { PickedFile } from './file-picker';

export function pickFile(kind: 'image' | 'video' | 'table' | 'any'): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: kind === 'table' ? '.csv,.tsv,.txt,.xlsx' : kind === 'any' ? '' : `${kind}/*`,
    hidden: true,
  });
  // Safari sends no events from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      const body = input.files?.[0];
      input.remove();
      resolve(
        body
          ? { name: body.name, type: body.type || 'application/octet-stream', size: body.size, body }
          : null,
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
