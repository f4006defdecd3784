import { View, type ViewProps } from 'react-native';

/** A row whose items move to the next line when large text leaves no room. */
export function WrapRow({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-2 ${className}`}
      {...props}
    />
  );
}
