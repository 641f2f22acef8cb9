import type { Api } from '../../harness/api.ts';

export async function seedPrivacy(api: Api) {
  await api.patch('privacy', {
    retentionDays: 3 * 365,
    notice: [
      'Halden keeps your name, company, contact details and answers, so that we can tell your host that you are here and account for you in an emergency.',
      'Only reception, our administrators and your host see them. To get a copy, or to have them corrected or erased, ask at reception or write to privacy@halden.example.',
    ].join('\n\n'),
    translations: {
      de: {
        notice:
          'Halden speichert Ihre Angaben, um Ihren Gastgeber zu benachrichtigen und im Notfall zu wissen, wer im Haus ist. Auskunft, Berichtigung und Löschung: privacy@halden.example.',
      },
    },
  });
}
