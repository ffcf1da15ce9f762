import { useLingui } from '@lingui/react/macro';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { type FindStatus, MAX_MATCH_COUNT } from '../../../../editor-page/protocol';
import {
  Button,
  createStyles,
  IconButton,
  spacing,
  Text,
  TextInput,
  type TextInputHandle,
} from '../../../../ui';
import type { PageConnection } from '../page/PageConnection';
import { useEditorStatus } from '../page/useEditorStatus';

/** Each new request focuses the search field and fills it with the selected text, if there is any. */
export interface FindRequest {
  readonly selectedText: string;
}

interface FindBarProps {
  readonly connection: PageConnection;
  readonly request: FindRequest;
  readonly isReadOnly: boolean;
  readonly onClose: () => void;
}

/** Find and replace in the open file. */
export function FindBar({ connection, request, isReadOnly, onClose }: FindBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const status = useEditorStatus(connection)?.find;
  const inputRef = useRef<TextInputHandle>(null);
  const [handledRequest, setHandledRequest] = useState(request);
  const [searchText, setSearchText] = useState(request.selectedText);
  const [replacementText, setReplacementText] = useState('');
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasMatches = status !== undefined && status.matchCount > 0;
  const canReplace = hasMatches && !isReadOnly;

  if (request !== handledRequest) {
    setHandledRequest(request);
    if (request.selectedText !== '') setSearchText(request.selectedText);
  }

  useEffect(() => inputRef.current?.focus(), [request]);
  useEffect(() => {
    connection.configurePage({ findQuery: { searchText, replacementText, isCaseSensitive } });
  }, [connection, searchText, replacementText, isCaseSensitive]);
  useEffect(() => () => connection.configurePage({ findQuery: null }), [connection]);

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          label={t`Find`}
          placeholder={t`Find`}
          isCode
          autoFocus
          selectTextOnFocus
          returnKeyType="search"
          submitBehavior="submit"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => connection.runAction('findNext')}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
          trailing={
            status &&
            searchText !== '' && (
              <Text
                aria-live="polite"
                variant="caption"
                color={hasMatches ? 'textMuted' : 'error'}
                style={styles.count}
              >
                {formatMatchCount(status)}
              </Text>
            )
          }
          style={styles.input}
        />
        <IconButton
          icon={ChevronUp}
          label={t`Previous match`}
          isDisabled={!hasMatches}
          onPress={() => connection.runAction('findPrevious')}
        />
        <IconButton
          icon={ChevronDown}
          label={t`Next match`}
          isDisabled={!hasMatches}
          onPress={() => connection.runAction('findNext')}
        />
        <IconButton
          icon={Replace}
          label={t`Replace`}
          isChecked={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <IconButton icon={X} label={t`Close`} onPress={onClose} />
      </View>
      {isExpanded && (
        <View style={[styles.row, styles.replaceRow]}>
          <TextInput
            label={t`Replace with`}
            placeholder={t`Replace with`}
            isCode
            submitBehavior="submit"
            value={replacementText}
            onChangeText={setReplacementText}
            onSubmitEditing={() => connection.runAction('replaceNext')}
            style={styles.replacementInput}
          />
          <IconButton
            icon={Check}
            label={t`Replace`}
            variant="secondary"
            isDisabled={!canReplace}
            onPress={() => connection.runAction('replaceNext')}
          />
          <Button
            accessibilityLabel={t`Replace all`}
            isDisabled={!canReplace}
            onPress={() => connection.runAction('replaceAll')}
          >
            {t`All`}
          </Button>
          <IconButton
            icon={CaseSensitive}
            label={t`Match case`}
            isChecked={isCaseSensitive}
            onPress={() => setIsCaseSensitive(!isCaseSensitive)}
          />
        </View>
      )}
    </View>
  );
}

function formatMatchCount({ matchCount, matchNumber }: FindStatus): string {
  const total = matchCount === MAX_MATCH_COUNT ? `${matchCount}+` : `${matchCount}`;
  return matchNumber === 0 ? total : `${matchNumber}/${total}`;
}

/** Below this width, the buttons wrap to their own row. */
const MIN_INPUT_WIDTH = 104;

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  replaceRow: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
  input: { flex: 1 },
  replacementInput: { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH },
  count: { paddingRight: spacing.md },
}));
