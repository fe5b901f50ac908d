import { type ReactElement, type ReactNode, type Ref, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { radius, space, useTheme } from '@/theme';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  warning?: string;
  hint?: string;
  /** Masks the text, with an eye to show it. */
  secret?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  warning,
  hint,
  secret,
  trailing,
  onFocus,
  onBlur,
  value,
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // A sheet gets its owner's value one render late, and the old one would move the caret.
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setJustTyped(undefined), [justTyped]);

  const note = error || warning || hint;
  const tone = error ? 'bad' : warning ? 'warn' : undefined;
  const borderColor = error ? colors.bad.fill : focused ? colors.accent.fill : colors.fieldBorder;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.field, borderColor },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...(secret && VERBATIM)}
          {...input}
          value={value === undefined ? undefined : (justTyped ?? value)}
          onChangeText={(text) => {
            setJustTyped(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }]}
        />
        {secret && (
          <IconButton
            plain
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'hideSecret' : 'showSecret')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      {!!note && (
        <View id={noteId} role={error ? 'alert' : undefined} aria-live="polite" style={styles.note}>
          {tone && <Icon name={TONE_ICONS[tone]} size={16} tone={tone} />}
          <Text variant="caption" tone={tone} muted style={styles.noteText}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gap,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.gap,
    paddingHorizontal: 2,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  note: { flexDirection: 'row', gap: space.xs },
  noteText: { flex: 1 },
});
