import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatColor } from '../../../core/art';
import { ColorSchemeContext, radius } from '../../../ui';
import type { ScreenPoint } from '../camera/orbitCamera';
import { useCameraGestures } from '../camera/useCameraGestures';
import { SceneCanvas, type SceneCanvasProps } from '../gl/SceneCanvas';
import { EntityLabels } from './EntityLabels';
import { describeScene } from './describeScene';
import { RendererFailure } from './RendererFailure';

interface InteractiveCanvasProps extends SceneCanvasProps {
  readonly onTap?: (point: ScreenPoint) => void;
}

export interface SceneViewportProps extends Omit<InteractiveCanvasProps, 'viewport'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Controls that float over the scene. They get the dark colours in both themes. */
  readonly children?: ReactNode;
}

/** The 3D view with its gestures and labels. The controls keep working when GL fails. */
export function SceneViewport({ style, children, ...canvasProps }: SceneViewportProps): ReactNode {
  const { backdrop, viewport, setViewport, setHasRendererFailed } = canvasProps.scene;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== viewport?.width || height !== viewport.height;
    if (hasChanged && width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.viewport, { backgroundColor: formatColor(backdrop.skyColors[1]!) }, style]}
    >
      <ErrorBoundary
        FallbackComponent={RendererFailure}
        onError={() => setHasRendererFailed(true)}
        onReset={() => setHasRendererFailed(false)}
      >
        {viewport && <InteractiveCanvas {...canvasProps} viewport={viewport} />}
      </ErrorBoundary>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

function InteractiveCanvas({ onTap, ...canvasProps }: InteractiveCanvasProps): ReactNode {
  const { t, i18n } = useLingui();
  const { scene, viewport } = canvasProps;
  const gesture = useCameraGestures(scene, viewport, onTap);
  const summary = scene.content ? describeScene(scene.content, i18n) : '';
  const label = [t`3D view`, summary].join('. ');
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.canvas}>
          <SceneCanvas {...canvasProps} />
        </View>
      </GestureDetector>
      {scene.content && (
        <EntityLabels content={scene.content} controller={scene.controller} viewport={viewport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
