export * from './code';
export { EditorScreen } from './EditorScreen';
export { UpdatePackSheet } from './tools/UpdatePackSheet';
