import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the app's keyboard and selection colours. */
export function AppTextInput(props: AppTextInputProps) {
  const { t } = useTranslation('ui');
  return (
    <TextInput
      keyboardAppearance="dark"
      // iOS keypads have no return key. With this label they get a button that acts as one.
      inputAccessoryViewButtonLabel={t('keypadButton')}
      // By default that button does nothing in a multiline field.
      submitBehavior="blurAndSubmit"
      placeholderTextColor={colors.secondaryText}
      // Android paints selectionColor behind the text as it is; iOS makes it translucent.
      selectionColor={
        Platform.OS === 'android' ? colors.selection : colors.accent
      }
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      {...props}
    />
  );
}
