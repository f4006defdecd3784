import { View, type ViewProps } from 'react-native';
import { shadows } from '../../constants/shadows';

export function Card({ className = '', ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={`rounded-card border border-card bg-card dark:border-line ${className}`}
      style={shadows.card}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-line" />;
}
