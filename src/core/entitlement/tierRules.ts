import type { Entitlement } from './resolveEntitlement';

export const FREE_PROJECT_LIMIT = 3;

/** An action that the free tier can refuse. `projectLimit` stands for adding a project, by any means. */
export type ProReason = 'projectLimit' | 'builders' | 'worldExport';

/** A project that has not been deleted. */
interface TierProject {
  readonly id: string;
  readonly isLabPack: boolean;
  readonly modifiedAt: number;
}

type Tier = Pick<Entitlement, 'pro'>;

export function isActionAllowed(action: ProReason, projects: readonly TierProject[], tier: Tier): boolean {
  switch (action) {
    case 'projectLimit':
      return tier.pro || excludeLabPacks(projects).length < FREE_PROJECT_LIMIT;
    case 'builders':
    case 'worldExport':
      return tier.pro;
  }
}

/**
 * Returns the projects beyond the free limit, which can be read and exported but not edited.
 * The most recently modified ones stay editable.
 */
export function listLockedProjectIds(projects: readonly TierProject[], tier: Tier): string[] {
  if (tier.pro) return [];
  return excludeLabPacks(projects)
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .slice(FREE_PROJECT_LIMIT)
    .map((project) => project.id);
}

function excludeLabPacks(projects: readonly TierProject[]): TierProject[] {
  return projects.filter((project) => !project.isLabPack);
}
