import { View } from 'react-native';

interface Props {
  label: string;
  fraction: number;
  /** A line for the edge of a header. */
  thin?: boolean;
}

export function Meter({ label, fraction, thin }: Props) {
  const percent = Math.min(100, Math.ceil(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={thin ? 'h-0.5' : 'h-1.5 overflow-hidden rounded-full bg-line'}
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
