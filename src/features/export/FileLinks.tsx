import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFileTitle } from '../../core/editing/packEntry';
import { Button, createStyles, Icon, radius, size, spacing, Text, Touchable } from '../../ui';
import { describeLocation } from '../preview';

export interface FileLink {
  readonly path: string;
  readonly line?: number;
}

export interface FileLinksProps<Link extends FileLink> {
  readonly links: readonly Link[];
  readonly describeLink?: (link: Link) => string;
  readonly onOpen: (link: Link) => void;
}

const INITIAL_LINK_COUNT = 3;
const LINKS_PER_PAGE = 20;

export function FileLinks<Link extends FileLink>({
  links,
  describeLink,
  onOpen,
}: FileLinksProps<Link>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINK_COUNT);
  if (links.length === 0) return null;

  function formatLocation({ path, line }: FileLink): string {
    return line === undefined ? getFileTitle(path) : t(describeLocation({ path, line }));
  }

  return (
    <View style={styles.list}>
      {links.slice(0, visibleCount).map((link, index) => (
        <Touchable key={index} role="link" onPress={() => onOpen(link)} style={styles.link}>
          <View style={styles.texts}>
            <Text variant="codeSmall" color="identifier">
              {formatLocation(link)}
            </Text>
            {describeLink && <Text variant="caption">{describeLink(link)}</Text>}
          </View>
          <Icon icon={ChevronRight} color="textMuted" size={size.iconSmall} />
        </Touchable>
      ))}
      {links.length > visibleCount && (
        <Button
          variant="link"
          onPress={() => setVisibleCount(visibleCount + LINKS_PER_PAGE)}
        >{t`Show more`}</Button>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.xs, marginBottom: spacing.xs },
  link: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
