import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MAX_LENGTH } from '@/constants/limits';
import { maxFontScale, size, space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';

import { FormField } from '../form/form-field';
import { useKeyboardToolbar } from '../form/keyboard-toolbar';
import { TitleField } from '../form/title-field';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { BODY_FIELD_ID } from './body-field';

/** The title and the author. On a short screen they make room while the body is being typed. */
export function HeadingFields({ form }: { form: TextForm }) {
  const title = useFormValue(form, (fields) => fields.title);
  const author = useFormValue(form, (fields) => fields.author);
  const hasBody = useFormValue(form, (fields) => fields.body !== '');
  const { isShort } = useCompactLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isBodyFocused = useKeyboardToolbar().focusedFieldId === BODY_FIELD_ID;

  if (isKeyboardVisible && isBodyFocused && isShort) {
    return null;
  }
  return (
    <FontScaleLimit value={maxFontScale.title}>
      <TitleField
        placeholder="Title"
        maxLength={MAX_LENGTH.textTitle}
        value={title}
        error={hasBody && title.trim() === '' ? 'Enter a title to save this text' : undefined}
        onChangeText={(value) => form.setFields({ title: value })}
      />
      <FormField
        label="Author"
        placeholder="Author (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        limit={{ name: 'Author', maxLength: MAX_LENGTH.author }}
        value={author}
        frameStyle={styles.author}
        onChangeText={(value) => form.setFields({ author: value })}
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  author: { paddingBottom: space.xs, borderBottomWidth: size.hairline },
});
