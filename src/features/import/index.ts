export { ImportScreen } from './ImportScreen';
export { IncomingFileListener } from './IncomingFileListener';
export { useImportFromPicker } from './useImportFromPicker';
