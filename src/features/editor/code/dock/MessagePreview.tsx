import { useLingui } from '@lingui/react/macro';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { stripFormatting } from '../../../../core/text';
import { createStyles, Icon, radius, size, spacing } from '../../../../ui';
import { FormattedText } from '../../../preview';

/** Shows a message as the game's chat would. */
export function MessagePreview({ formattedText }: { readonly formattedText: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  if (stripFormatting(formattedText).trim() === '') return null;
  return (
    <View role="group" aria-label={t`Message preview`} style={styles.preview}>
      <Icon icon={MessageSquareText} color="onOverlay" size={size.iconSmall} />
      <View style={styles.text}>
        <FormattedText text={formattedText} variant="bodySmall" numberOfLines={3} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.overlay,
  },
  text: { flex: 1 },
}));
