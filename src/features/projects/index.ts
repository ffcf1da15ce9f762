export { ProjectCover } from './card/ProjectCover';
export { ProjectIcon } from './card/ProjectIcon';
export { createProjectNameSchema } from './projectName';
export { ProjectsScreen } from './ProjectsScreen';
export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
export { WizardScreen } from './wizard/WizardScreen';
