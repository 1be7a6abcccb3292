import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

/** Holds the typed text itself, so that the screen re-renders only after a pause in typing. */
export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => emitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
