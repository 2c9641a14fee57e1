import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { color, size, space } from '@/constants/theme';
import { useLengthLimit } from '@/hooks/use-length-limit';

import { ErrorMessage } from './error-message';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { surfaces } from './surfaces';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  hasIcon?: boolean;
  /** Lightens the field, for one that lies on a surface. */
  isRaised?: boolean;
  onChangeText: (query: string) => void;
}

const QUERY_LIMIT = { name: 'Search', maxLength: MAX_LENGTH.query };

/** A query field. `children` appear at its end. */
export function SearchField({
  label,
  hasIcon = true,
  isRaised = false,
  onChangeText,
  children,
  ...rest
}: PropsWithChildren<SearchFieldProps>) {
  const { limitMessage, limitDetail, handleChangeText } = useLengthLimit(
    rest.value,
    QUERY_LIMIT,
    onChangeText,
  );

  return (
    <View style={styles.container}>
      <View style={[surfaces.field, styles.field, isRaised && styles.raised]}>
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
      <ErrorMessage message={limitMessage} detail={limitDetail} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  raised: { backgroundColor: color.surfaceRaised },
  input: { flex: 1, minHeight: size.control - 2 * size.hairline },
});
