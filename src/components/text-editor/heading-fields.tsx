import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { color, maxFontScale, size, space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';

import { FormField } from '../form/form-field';
import { IconCaption } from '../ui/icon-caption';

/** The title and the author. */
export function HeadingFields({ form }: { form: TextForm }) {
  const title = useFormValue(form, (fields) => fields.title);
  const author = useFormValue(form, (fields) => fields.author);
  const hasBody = useFormValue(form, (fields) => fields.body !== '');

  return (
    <View style={styles.fields}>
      <FormField
        label="Title"
        placeholder="Title"
        variant="titleMedium"
        autoCapitalize="words"
        maxFontSizeMultiplier={maxFontScale.compact}
        limit={{ name: 'Title', maxLength: MAX_LENGTH.textTitle }}
        value={title}
        onChangeText={(value) => form.setFields({ title: value })}
      />
      {hasBody && title.trim() === '' && (
        <IconCaption icon="info" tone="accent" text="Enter a title to save this text" />
      )}
      <FormField
        label="Author"
        placeholder="Author (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScale.title}
        limit={{ name: 'Author', maxLength: MAX_LENGTH.author }}
        value={author}
        onChangeText={(value) => form.setFields({ author: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    paddingBottom: space.xxs,
    borderBottomWidth: size.hairline,
    borderBottomColor: color.border,
  },
});
