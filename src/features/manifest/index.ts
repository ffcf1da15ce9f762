export { EveryTickScreen } from './EveryTickScreen';
export { ManifestScreen } from './ManifestScreen';
