import './global.css';
import { Text } from 'react-native';
import type { Device } from './src/types/device';

export default function App(_props: { device: Device }) {
  return <Text className="font-bold text-display text-ink">Library</Text>;
}
