import type { Api } from '../../harness/api.ts';
import { background, logo, NAVY } from '../pictures/brand.ts';
import { uploadDrawing } from '../upload.ts';

export async function seedBranding(api: Api) {
  await api.patch('branding', {
    logoUrl: await uploadDrawing(api, logo),
    backgroundUrl: await uploadDrawing(api, background),
    primaryColor: NAVY,
    welcomeText: 'Welcome to Halden',
    translations: {
      es: { welcomeText: 'Le damos la bienvenida a Halden' },
      fr: { welcomeText: 'Bienvenue chez Halden' },
      de: { welcomeText: 'Willkommen bei Halden' },
      zh: { welcomeText: '欢迎来到 Halden' },
      ar: { welcomeText: 'مرحبًا بكم في هالدن' },
    },
  });
}
