import denied from '../../assets/artwork/denied.webp';
import emptyProjects from '../../assets/artwork/emptyProjects.webp';
import emptyScene from '../../assets/artwork/emptyScene.webp';
import failed from '../../assets/artwork/failed.webp';
import locked from '../../assets/artwork/locked.webp';
import offline from '../../assets/artwork/offline.webp';
import success from '../../assets/artwork/success.webp';
import logo from '../../assets/brand/logo.png';

/** Images on a transparent background. `npm run artwork` renders them. */
export const ARTWORK = { denied, emptyProjects, emptyScene, failed, locked, offline, success, logo } as const;
