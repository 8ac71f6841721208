import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Field, SearchField, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { useKitLabels } from './kit-labels';
import { Divider } from './layout';
import { ListRow } from './list-row';
import { searchListProps } from './search-list-props';
import type { ChoiceProps } from './segmented-control';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

/** The sheet behind `Select`, for opening from another control such as a chip. It closes after a choice. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const translate = useKitLabels();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) => option.label.toLowerCase().includes(searchText.trim().toLowerCase()));
  return (
    <Sheet title={label} onClose={onClose} scroll={false} fullHeight={isSearchable}>
      {isSearchable && (
        <SearchField
          label={translate('search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        {...searchListProps}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            title={option.label}
            selected={option.value === value}
            accessory={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

interface SelectProps<Value> extends ChoiceProps<Value>, FieldProps {
  /** Shown while `value` matches no option. */
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string | number>({
  hint,
  error,
  style,
  placeholder = '',
  disabled,
  ...choice
}: SelectProps<Value>) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setOpen] = useState(false);
  const selected = choice.options.find((option) => option.value === choice.value);
  const text = selected?.label ?? placeholder;
  return (
    <Field label={choice.label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${choice.label}: ${text}`}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.control, !!error && fieldStyles.invalid]}
      >
        <Text color={selected ? 'ink' : 'muted'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {isOpen && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  value: { flex: 1 },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
