import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { size, space } from '@/constants/theme';
import { formatLimitMessage } from '@/lib/format/format-count';

import { ErrorMessage } from './error-message';
import { Icon } from './icon';
import { Input } from './input';
import { surfaces } from './surfaces';

interface SearchFieldProps extends TextInputProps {
  label: string;
  hasIcon?: boolean;
  onChangeText: (query: string) => void;
}

/** A query field. `children` appear at its end. */
export function SearchField({
  label,
  hasIcon = true,
  onChangeText,
  children,
  ...rest
}: PropsWithChildren<SearchFieldProps>) {
  const [isRefused, setIsRefused] = useState(false);

  function handleChangeText(query: string) {
    const isTooLong = query.length > MAX_LENGTH.query;
    setIsRefused(isTooLong);
    if (!isTooLong) {
      onChangeText(query);
    }
  }

  return (
    <View style={styles.container}>
      <View style={[surfaces.field, styles.field]}>
        {hasIcon && <Icon name="search" />}
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={handleChangeText}
          style={styles.input}
          {...rest}
        />
        {children}
      </View>
      <ErrorMessage message={isRefused ? formatLimitMessage('Search', MAX_LENGTH.query) : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  input: { flex: 1, minHeight: size.control - 2 * size.hairline },
});
