import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import type { GameVersion } from '../../../../core/catalog';
import { Sheet } from '../../../../ui';
import type { PaneSheetProps } from '../usePaneTools';
import { CommandDetails } from './CommandDetails';
import { CommandList } from './CommandList';

interface CommandHelpSheetProps extends PaneSheetProps {
  readonly caretCommandName: string | undefined;
  readonly engineVersion: GameVersion;
  readonly isReadOnly: boolean;
}

/** Explains the command at the caret. Without one, it starts at the list of all commands. */
export function CommandHelpSheet({
  caretCommandName,
  isOpen,
  onClose,
  onClosed,
  ...detailsProps
}: CommandHelpSheetProps): ReactNode {
  const { t } = useLingui();
  const [choice, setChoice] = useState<{ commandName: string | undefined }>();
  const commandName = choice ? choice.commandName : caretCommandName;
  return (
    <Sheet
      isOpen={isOpen}
      title={commandName ?? t`Commands`}
      layout={commandName === undefined ? 'fill' : 'padded'}
      onClose={onClose}
      onClosed={() => {
        setChoice(undefined);
        onClosed();
      }}
    >
      {commandName === undefined ? (
        <CommandList onSelect={(name) => setChoice({ commandName: name })} />
      ) : (
        <CommandDetails
          {...detailsProps}
          commandName={commandName}
          onShowAll={() => setChoice({ commandName: undefined })}
        />
      )}
    </Sheet>
  );
}
