import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CardGrid,
  Chip,
  NoMatches,
  PageTitle,
  Screen,
  SearchInput,
  spacing,
  useDialog,
  useIsWide,
  useTabContentWidth,
} from '../../../ui';
import { PurchaseNotice, RestoreButton, useEntitlement, usePurchase } from '../../purchases';
import type { IconChoice } from '../iconChoice';
import { OfflineNotice } from '../OfflineNotice';
import { ICON_PACKS } from '../packs';
import { useIconPackOffers } from '../useIconPackOffers';
import { IconPackCard } from './IconPackCard';
import { IconPackSheet } from './IconPackSheet';
import { ProjectChooserSheet, type ProjectIconRenderer } from './ProjectChooserSheet';
import { searchIconPacks } from './searchIconPacks';

const MIN_PHONE_COLUMN_WIDTH = 150;
const MIN_TABLET_COLUMN_WIDTH = 200;
const ESTIMATED_ROW_HEIGHT = 190;

interface IconStoreScreenProps {
  /** Supplied by the navigator, because the projects feature imports this one. */
  readonly renderProjectIcon: ProjectIconRenderer;
}

export function IconStoreScreen({ renderProjectIcon }: IconStoreScreenProps): ReactNode {
  const { t, i18n } = useLingui();
  const { ownedIconPacks } = useEntitlement();
  const offers = useIconPackOffers();
  const purchase = usePurchase();
  const columnCount = useColumnCount();
  const detailSheet = useDialog<IconChoice>();
  const chooserSheet = useDialog<IconChoice>();
  const [query, setQuery] = useState('');
  const [isOwnedOnly, setIsOwnedOnly] = useState(false);

  const iconPacks = isOwnedOnly ? ICON_PACKS.filter(({ id }) => ownedIconPacks.includes(id)) : ICON_PACKS;
  const matches = searchIconPacks(i18n, iconPacks, query);

  function clearFilters(): void {
    setQuery('');
    setIsOwnedOnly(false);
  }

  function openChooser(choice: IconChoice): void {
    detailSheet.closeDialog();
    chooserSheet.openDialog(choice);
  }

  const header = (
    <View style={styles.header}>
      <PageTitle title={t`Icons`}>
        <View role="radiogroup" aria-label={t`Icon packs`} style={styles.filters}>
          <Chip label={t`All`} isSelected={!isOwnedOnly} onPress={() => setIsOwnedOnly(false)} />
          <Chip label={t`Owned`} isSelected={isOwnedOnly} onPress={() => setIsOwnedOnly(true)} />
        </View>
      </PageTitle>
      <SearchInput label={t`Search icons`} value={query} onChangeText={setQuery} />
      {offers.status === 'offline' && <OfflineNotice onRetry={offers.reloadOffers} />}
      {matches.length === 0 && <NoMatches onShowAll={clearFilters} />}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <PurchaseNotice purchase={purchase} />
      <RestoreButton purchase={purchase} />
    </View>
  );

  return (
    <Screen>
      <CardGrid
        items={matches}
        columnCount={columnCount}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        header={header}
        footer={footer}
        renderCard={({ iconPack, icon }) => (
          <IconPackCard
            key={iconPack.id}
            iconPack={iconPack}
            icon={icon}
            isOwned={ownedIconPacks.includes(iconPack.id)}
            price={offers.findPrice(iconPack.id)}
            onOpen={detailSheet.openDialog}
          />
        )}
      />
      <IconPackSheet sheet={detailSheet} onUse={openChooser} />
      <ProjectChooserSheet sheet={chooserSheet} renderProjectIcon={renderProjectIcon} />
    </Screen>
  );
}

/** Larger text gets wider cards. */
function useColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  const minColumnWidth = useIsWide() ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH;
  return Math.max(1, Math.floor(useTabContentWidth() / (minColumnWidth * Math.max(1, fontScale))));
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  filters: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
  footer: { gap: spacing.sm },
});
