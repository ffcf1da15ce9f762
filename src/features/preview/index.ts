export { FormattedText } from './hud/FormattedText';
export { PreviewPanel, type PreviewPanelProps } from './PreviewPanel';
export { PreviewScreen } from './PreviewScreen';
export { SceneView, type SceneViewProps } from './SceneView';
export { useDebouncedSource } from './simulation/useDebouncedSource';
export { useSimulation } from './simulation/useSimulation';
export { describeWarning } from './warnings/describeWarning';
