import type { Profile, Shown } from '@visitor-sign/core/imports';

export function showProfile(buildings: readonly { id: string; name: string }[]) {
  return ({ name, email, phone, department, role, buildingIds }: Profile): Shown => ({
    name,
    email,
    phone,
    department,
    buildings: buildingIds.map((id) => buildings.find((one) => one.id === id)?.name).join(', ') || null,
    role,
  });
}
