import { ActivityIndicator } from 'react-native';
import { useColors } from '../../context/AppearanceContext';

export function Spinner({ label }: { label: string }) {
  return <ActivityIndicator aria-label={label} color={useColors().accent} />;
}
