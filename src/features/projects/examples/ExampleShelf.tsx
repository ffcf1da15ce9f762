import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FREE_PROJECT_LIMIT } from '../../../core/entitlement/tierRules';
import { spacing, Text, usePageMargin, useTabContentWidth } from '../../../ui';
import { useProjects } from '../../storage';
import { ExampleCard } from './ExampleCard';
import { EXAMPLE_PACKS } from './examplePacks';
import { useOpenExample } from './useOpenExample';

const MIN_SHARED_CARD_WIDTH = 160;
const SCROLLING_CARD_WIDTH = 216;
const CARD_GAP = spacing.md;

/** Offers the examples that the user has not opened, until they have a few projects. */
export function ExampleShelf(): ReactNode {
  const projects = useProjects();
  const margin = usePageMargin();
  const cardWidth = useCardWidth();
  const { pendingExample, openExample } = useOpenExample();
  if (projects.length >= FREE_PROJECT_LIMIT) return null;

  const examples = EXAMPLE_PACKS.filter(({ id }) => projects.every(({ namespace }) => namespace !== id));
  return (
    <View>
      <Text role="heading" variant="heading">
        <Trans>Try an example</Trans>
      </Text>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -margin }}
        contentContainerStyle={[styles.cards, { paddingHorizontal: margin }]}
      >
        {examples.map((example) => (
          <ExampleCard
            key={example.id}
            example={example}
            width={cardWidth}
            isBusy={example === pendingExample}
            onPress={() => openExample(example)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** The cards share the page's width where they fit, and scroll otherwise. */
function useCardWidth(): number {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useTabContentWidth();
  const sharedWidth = (contentWidth + CARD_GAP) / EXAMPLE_PACKS.length - CARD_GAP;
  if (sharedWidth >= MIN_SHARED_CARD_WIDTH * fontScale) return sharedWidth;
  // The gap leaves the edge of the next card in view.
  return Math.min(contentWidth - CARD_GAP, SCROLLING_CARD_WIDTH * fontScale);
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
