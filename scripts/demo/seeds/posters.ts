import type { Poster } from '@visitor-sign/core/phone';
import type { Api } from '../../harness/api.ts';
import type { Place } from './buildings.ts';

/** The side doors have no tablet. Gives the office's poster. */
export async function seedPosters(api: Api, office: Place, works: Place) {
  await api.post('posters', { entryPointId: works.sideDoor.id, label: 'Loading dock gate' });
  return api.post<Poster>('posters', { entryPointId: office.sideDoor.id, label: 'Quay door, by the bell' });
}
