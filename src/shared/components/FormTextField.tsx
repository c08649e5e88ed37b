import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { spacing } from '../design/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatNumber } from '../i18n/format';
import { useLanguage } from '../i18n/useLanguage';
import { AppText } from './AppText';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextInputProps, 'style' | 'label'> & {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  /** Shows a character counter. The schema enforces the limit, so pasted text is never cut. */
  characterLimit?: number;
  /** Makes the field multiline. */
  minLineCount?: number;
  style?: StyleProp<ViewStyle>;
};

/** Shows the field's validation message as is, so the form's schema must translate it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  characterLimit,
  minLineCount,
  style,
  ...inputProps
}: FormTextFieldProps<Values>): ReactElement {
  const language = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  useAnnouncement(error?.message);
  const text: string = value;
  const isMultiline = minLineCount !== undefined;
  return (
    <View style={style}>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        multiline={isMultiline}
        // iOS moves a multiline field above the keyboard only if the field does not scroll.
        scrollEnabled={!isMultiline}
        contentStyle={
          isMultiline && [styles.multilineContent, { minHeight: minLineCount * 24 + 32 }]
        }
      />
      {(error !== undefined || characterLimit !== undefined) && (
        <View style={styles.footer}>
          {error && (
            <AppText
              role="alert"

              variant="metadata"
              color="error"
              style={styles.error}
            >
              {error.message}
            </AppText>
          )}
          {characterLimit !== undefined && (
            <AppText
              variant="metadata"
              color={text.length > characterLimit ? 'error' : 'textSecondary'}
            >
              {formatNumber(text.length, language)} / {formatNumber(characterLimit, language)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  multilineContent: { paddingTop: spacing.lg, paddingBottom: spacing.lg, lineHeight: 24 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  error: { flex: 1 },
});
