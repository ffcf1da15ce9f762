import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, createStyles, opacity, radius, shadow, size, spacing, Text, Touchable } from '../src/ui';
import type { PanelControl } from './DevelopmentEnvironment';

/** Opens from a thin handle on the window's left edge. */
export function DeveloperPanel({ controls }: { readonly controls: readonly PanelControl[] }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(action: () => unknown): Promise<void> {
    await action();
    setIsOpen(false);
  }

  if (!isOpen)
    return <Touchable aria-label="Developer panel" onPress={() => setIsOpen(true)} style={styles.handle} />;
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {controls.map(({ title, actions }) => (
        <View key={title} role="group" aria-label={title} style={styles.control}>
          <Text variant="captionStrong" style={styles.title}>
            {title}
          </Text>
          {Object.entries(actions).map(([label, action]) => (
            <Button key={label} onPress={() => runAction(action)}>
              {label}
            </Button>
          ))}
        </View>
      ))}
      <Button variant="tonal" onPress={() => setIsOpen(false)}>
        Close panel
      </Button>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    left: 0,
    top: '40%',
    width: spacing.sm,
    height: size.touchTarget,
    borderLeftWidth: spacing.xxs,
    borderColor: colors.command,
    opacity: opacity.disabled,
  },
  panel: {
    position: 'absolute',
    top: '10%',
    bottom: '10%',
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: size.dialogWidth,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { width: '100%' },
}));
