import type { Building, EntryPoint } from '@visitor-sign/core/buildings';
import type { Api } from '../../harness/api.ts';

async function addPlace(api: Api, fields: object, front: string, side: string) {
  const building = await api.post<Building>('buildings', fields);
  const door = (name: string) => api.post<EntryPoint>('entry-points', { buildingId: building.id, name });
  return { building, frontDoor: await door(front), sideDoor: await door(side) };
}

export type Place = Awaited<ReturnType<typeof addPlace>>;

export async function seedBuildings(api: Api) {
  const office = { name: 'Harbour House', timezone: 'Europe/London', country: 'GB' };
  const works = { name: 'Lakeside Works', timezone: 'America/Chicago', country: 'US', employeePin: true };
  return {
    office: await addPlace(
      api,
      { ...office, receptionPhone: '020 7946 0100' },
      'Main lobby',
      'Quay entrance',
    ),
    works: await addPlace(api, { ...works, receptionPhone: '(414) 555-0100' }, 'Front desk', 'Loading dock'),
  };
}
