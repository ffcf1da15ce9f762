export { BuilderScreen } from './BuilderScreen';
export { BuildersScreen } from './gallery/BuildersScreen';
