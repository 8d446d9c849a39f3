import { MAX_SEARCH_QUERY_LENGTH } from '@goodspoke/core';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { FormField } from '../common/FormField';
import { IconButton } from '../common/IconButton';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  /** Receives the trimmed text, debounced. Its identity must be stable. */
  onSearch: (query: string) => void;
}

export function SearchField({ label, placeholder, onSearch }: SearchFieldProps): ReactNode {
  const { clock } = useServices().platform;
  const { control, setValue } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' });
  useEffect(
    () => clock.setTimeout(() => onSearch(query.trim()), DEBOUNCE_DELAY_MS),
    [clock, onSearch, query],
  );
  return (
    <View style={styles.container}>
      <FormField
        control={control}
        name="query"
        label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => setValue('query', '')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
  input: { paddingRight: MIN_TOUCH_SIZE + SPACING.xs },
  clearButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
