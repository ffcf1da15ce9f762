import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { isPreviewNotice, type SimulationWarning, type SourceLocation } from '../../../core/simulator';
import { ListRow } from '../../../ui';
import { ListHeading } from '../inspector/ListHeading';
import { describeLocation } from './describeLocation';
import { describeWarning } from './describeWarning';
import { WarningIcon } from './WarningIcon';

export interface WarningListProps {
  readonly warnings: readonly SimulationWarning[];
  readonly onOpenLine: (location: SourceLocation) => void;
}

/** Lists what would fail in the game, and then where the preview differs from it. */
export function WarningList({ warnings, onOpenLine }: WarningListProps): ReactNode {
  const { t, i18n } = useLingui();
  const rows = useMemo(
    () =>
      [warnings.filter((warning) => !isPreviewNotice(warning)), warnings.filter(isPreviewNotice)].flatMap(
        (group) => group.map((warning, index) => ({ warning, startsGroup: index === 0 })),
      ),
    [warnings],
  );
  return (
    <LegendList
      data={rows}
      extraData={i18n.locale}
      recycleItems
      keyExtractor={({ warning }) => `${warning.path}:${warning.line}:${warning.code}`}
      renderItem={({ item: { warning, startsGroup } }) => (
        <>
          {startsGroup && (
            <ListHeading
              title={isPreviewNotice(warning) ? t`Only in the preview` : t`Fails in the game too`}
            />
          )}
          <ListRow
            hasChevron
            leading={<WarningIcon failsInGame={!isPreviewNotice(warning)} />}
            title={t(describeWarning(warning))}
            subtitle={t(describeLocation(warning))}
            onPress={() => onOpenLine({ path: warning.path, line: warning.line })}
          />
        </>
      )}
    />
  );
}
