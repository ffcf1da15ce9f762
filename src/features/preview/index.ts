export { FormattedText } from './hud/FormattedText';
export { PreviewPanel } from './PreviewPanel';
export { PreviewScreen } from './PreviewScreen';
export { SceneView, type SceneViewProps } from './SceneView';
export { useDebouncedSource } from './simulation/useDebouncedSource';
export { useSimulation } from './simulation/useSimulation';
export { describeLocation } from './warnings/describeLocation';
export { describeWarning } from './warnings/describeWarning';
