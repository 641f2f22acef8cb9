/** From least to most allowed. Each role may do all that the one before it may. */
export const ROLES = ['employee', 'reception', 'admin', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(user: { role: Role }, least: Role): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(least);
}

/** An empty list means every building, and an owner is never limited. */
export function worksIn(user: { role: Role; buildingIds: readonly string[] }, buildingId: string): boolean {
  return worksEverywhere(user) || user.buildingIds.includes(buildingId);
}

export function worksEverywhere(user: { role: Role; buildingIds: readonly string[] }): boolean {
  return user.role === 'owner' || user.buildingIds.length === 0;
}
