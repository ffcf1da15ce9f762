import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextInput, VERBATIM_INPUT_PROPS, type TextInputProps } from './TextInput';

export interface SearchInputProps extends TextInputProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <TextInput
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      trailing={
        props.value !== '' && <IconButton icon={X} label={t`Clear`} onPress={() => props.onChangeText('')} />
      }
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}
