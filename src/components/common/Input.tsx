import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useColors, useScheme } from '../../context/AppearanceContext';

export interface InputProps extends TextInputProps {
  label: string;
  /** For the document's own words. */
  serif?: boolean;
}

// Android paints a selection in exactly the colour given, where iOS thins it itself.
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

/** A text input whose keyboard, cursor, selection and placeholder follow the appearance. */
export function Input({ label, serif, className = '', ...props }: InputProps) {
  const { accent, inkSecondary } = useColors();
  // iOS draws a single line too low when it is given a line height.
  const size = props.multiline ? 'text-body' : 'min-h-12 text-[1rem]';
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={useScheme()}
      cursorColor={accent}
      selectionColor={accent + SELECTION_ALPHA}
      selectionHandleColor={accent}
      placeholderTextColor={inkSecondary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`rounded-control border bg-card py-3 ${size} text-ink ${serif ? 'font-serif' : 'font-sans'} ${className}`}
      {...props}
    />
  );
}
