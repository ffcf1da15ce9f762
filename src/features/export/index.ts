export { ExportScreen } from './ExportScreen';
export { PackSummary } from './PackSummary';
