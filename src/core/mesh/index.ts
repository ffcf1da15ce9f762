export { MeshCache } from './MeshCache';
export { meshCharacter, meshEntityMarker } from './meshFigures';
export { meshWorld, type MeshOptions } from './meshWorld';
export * from './sceneMesh';
export { renderBlockThumbnail } from './software/renderBlockThumbnail';
export { renderItemThumbnail } from './software/renderItemThumbnail';
export { renderScene, type PlacedMesh, type RenderOptions } from './software/renderScene';
export { getChunkDistance, sortTranslucentQuads } from './translucentOrder';
