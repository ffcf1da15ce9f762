import { isActionAllowed, listLockedProjectIds } from '../../../src/core/entitlement/tierRules';

const FREE = { pro: false };
const PRO = { pro: true };
const LAB_PACK = { id: 'lab', isLabPack: true, modifiedAt: 0 };

/** `project-1` is the least recently modified. */
function createProjects(projectCount) {
  return Array.from({ length: projectCount }, (_, index) => ({
    id: `project-${index + 1}`,
    isLabPack: false,
    modifiedAt: index + 1,
  }));
}

describe('isActionAllowed', () => {
  it('allows a third project on the free tier', () => {
    expect(isActionAllowed('projectLimit', createProjects(2), FREE)).toBe(true);
  });

  it('refuses a fourth project on the free tier', () => {
    expect(isActionAllowed('projectLimit', createProjects(3), FREE)).toBe(false);
  });

  it('does not count a Lab pack', () => {
    expect(isActionAllowed('projectLimit', [...createProjects(2), LAB_PACK], FREE)).toBe(true);
  });

  it.each(['builders', 'worldExport'])('refuses %s on the free tier', (action) => {
    expect(isActionAllowed(action, [], FREE)).toBe(false);
  });

  it.each(['projectLimit', 'builders', 'worldExport'])('allows %s with Pro', (action) => {
    expect(isActionAllowed(action, createProjects(100), PRO)).toBe(true);
  });
});

describe('listLockedProjectIds', () => {
  it('locks nothing within the free limit', () => {
    expect(listLockedProjectIds(createProjects(3), FREE)).toEqual([]);
  });

  it('locks the least recently modified projects', () => {
    expect(listLockedProjectIds(createProjects(5), FREE)).toEqual(['project-2', 'project-1']);
  });

  it('never locks a Lab pack', () => {
    expect(listLockedProjectIds([...createProjects(3), LAB_PACK], FREE)).toEqual([]);
  });

  it('locks nothing with Pro', () => {
    expect(listLockedProjectIds(createProjects(5), PRO)).toEqual([]);
  });
});
