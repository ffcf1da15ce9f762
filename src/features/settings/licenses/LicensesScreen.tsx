import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LICENSE_ENTRIES, type LicenseEntry } from '../../../generated/licenses';
import type { ScreenProps } from '../../../navigation/routes';
import {
  createStyles,
  Divider,
  ListRow,
  radius,
  Screen,
  ScreenHeader,
  Sheet,
  size,
  spacing,
  Text,
  useDialog,
} from '../../../ui';

const ESTIMATED_ROW_HEIGHT = 56;

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { value: openEntry, isOpen, openDialog, closeDialog } = useDialog<LicenseEntry>();
  return (
    <Screen>
      <ScreenHeader title={t`Licences`} onBack={navigation.goBack} />
      <LegendList
        data={LICENSE_ENTRIES}
        extraData={styles}
        keyExtractor={({ name }) => name}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems
        ListHeaderComponent={
          <View style={styles.introduction}>
            <Text color="textMuted">
              {t`This app uses open-source code, fonts and game data. Thank you to everyone who made them.`}
            </Text>
          </View>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: entry, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === LICENSE_ENTRIES.length - 1 && styles.lastRow,
            ]}
          >
            <ListRow
              title={entry.name}
              subtitle={entry.license}
              hasChevron
              onPress={() => openDialog(entry)}
            />
          </View>
        )}
        contentContainerStyle={{
          paddingLeft: spacing.lg,
          paddingRight: spacing.lg,
          paddingBottom: bottom + spacing.xl,
        }}
        style={styles.list}
      />
      <Sheet isOpen={isOpen} title={openEntry?.name ?? ''} onClose={closeDialog}>
        {openEntry?.paragraphs.map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} variant="bodySmall" selectable accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1, width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  introduction: { paddingBottom: spacing.lg },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
