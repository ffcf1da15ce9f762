import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PACK_ICON_PATH } from '../../core/pack/packPaths';
import {
  Button,
  createStyles,
  Icon,
  IconButton,
  radius,
  Section,
  Sheet,
  size,
  spacing,
  Text,
  useHasLargeText,
} from '../../ui';
import { IconPicker, useChangeProjectIcon, type IconChoice } from '../icons';
import {
  usePackIconUri,
  useProject,
  useProjectValue,
  useUndoableChanges,
  type OpenProject,
} from '../storage';

const ICON_SIZE = 88;

export function IconSection({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const applyUndoableChanges = useUndoableChanges(project);
  const changeProjectIcon = useChangeProjectIcon();
  const metadata = useProject(project.id);
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const iconUri = usePackIconUri(project);

  function changeIcon(choice: IconChoice): void {
    setIsPickerOpen(false);
    changeProjectIcon(project.id, choice);
  }

  function deleteIcon(): void {
    applyUndoableChanges([{ kind: 'delete', path: PACK_ICON_PATH }], t`Icon deleted`);
  }

  return (
    <Section title={t`Pack icon`} isPadded>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View style={styles.frame}>
          {iconUri ? (
            <Image source={iconUri} alt={t`Pack icon`} contentFit="contain" style={styles.image} />
          ) : (
            <Icon icon={ImageOff} color="textMuted" size={size.iconLarge} />
          )}
        </View>
        <View style={styles.details}>
          <Text variant="bodySmall" color={iconUri ? 'textMuted' : 'warning'}>
            {iconUri ? t`Players see this in their list of packs.` : t`Choose an icon before you export.`}
          </Text>
          <View style={styles.actions}>
            <Button
              variant="tonal"
              isDisabled={isReadOnly}
              onPress={() => setIsPickerOpen(true)}
              style={styles.chooseButton}
            >
              <Trans>Choose icon</Trans>
            </Button>
            {iconUri && (
              <IconButton
                icon={Trash2}
                label={t`Delete icon`}
                variant="secondary"
                isDisabled={isReadOnly}
                onPress={deleteIcon}
              />
            )}
          </View>
        </View>
      </View>
      <Sheet isOpen={isPickerOpen} title={t`Choose icon`} onClose={() => setIsPickerOpen(false)}>
        <IconPicker value={iconUri ? metadata : undefined} onChange={changeIcon} />
      </Sheet>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.lg },
  frame: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  image: { width: ICON_SIZE, height: ICON_SIZE },
  details: { flexShrink: 1, gap: spacing.sm },
  chooseButton: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
