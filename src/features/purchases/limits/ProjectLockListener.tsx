import { useEffect } from 'react';
import { listLockedProjectIds } from '../../../core/entitlement/tierRules';
import { useProjects, useStorage } from '../../storage';
import { useVerifiedEntitlement } from '../entitlement/useEntitlement';

/** Keeps the projects beyond the free limit read-only. */
export function ProjectLockListener(): null {
  const { openProjects } = useStorage();
  const projects = useProjects();
  const entitlement = useVerifiedEntitlement();

  useEffect(() => {
    if (entitlement) openProjects.setLockedProjectIds(listLockedProjectIds(projects, entitlement));
  }, [openProjects, projects, entitlement]);
  return null;
}
