import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LICENSE_ENTRIES, type LicenseEntry } from '../../../generated/licenses';
import type { ScreenProps } from '../../../navigation/routes';
import { Divider, ListRow, Screen, ScreenHeader, Sheet, size, spacing, Text, useDialog } from '../../../ui';
import { splitParagraphs } from './splitParagraphs';

const ESTIMATED_ROW_HEIGHT = 56;

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const { value: openEntry, isOpen, openDialog, closeDialog } = useDialog<LicenseEntry>();
  return (
    <Screen>
      <ScreenHeader title={t`Licences`} onBack={navigation.goBack} />
      <LegendList
        data={LICENSE_ENTRIES}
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
        renderItem={({ item: entry }) => (
          <ListRow title={entry.name} subtitle={entry.license} hasChevron onPress={() => openDialog(entry)} />
        )}
        contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
        style={styles.list}
      />
      <Sheet isOpen={isOpen} title={openEntry?.name ?? ''} onClose={closeDialog}>
        {splitParagraphs(openEntry?.text ?? '').map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} variant="bodySmall" selectable accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
