import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TYPEFACES } from '@/config/fonts';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { usePalette } from '@/hooks/use-theme';
import { COMMON } from '@/i18n/common';
import { classNames } from '@/utils/class-names';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

function Input({ label, className, style, ...rest }: InputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.muted}
      className={classNames('min-h-12 text-[16px] text-ink', className)}
      style={[TYPEFACES[useLanguage()].regular, style]}
      {...rest}
    />
  );
}

interface TextFieldProps extends InputProps {
  /** Shown at the right of the label, such as a count of characters. */
  note?: string;
  error?: string;
}

export function TextField({
  label,
  note,
  error,
  multiline,
  className,
  ...rest
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-2">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </View>
      <Input
        label={label}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={classNames(
          'rounded-row border bg-fill px-4 py-3',
          error ? 'border-danger' : 'border-line',
          multiline && 'min-h-24',
          className,
        )}
        {...rest}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

export function SearchField({ className, ...input }: InputProps): ReactElement {
  const t = useMessages(COMMON);
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className={classNames(
          'rounded-row border border-line bg-fill pl-11',
          input.value ? 'pr-11' : 'pr-3',
          className,
        )}
        {...input}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="magnify" tone="muted" />
      </View>
      {Boolean(input.value) && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t.clearText}
          onPress={() => input.onChangeText?.('')}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
