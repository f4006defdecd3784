import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FADE_MS } from '../../constants/scales';

interface Props {
  fill?: boolean;
  children: ReactNode;
}

export function FadeIn({ fill, children }: Props) {
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, { duration: FADE_MS })), [opacity]);

  // NativeWind drops classes that stand beside an animated style.
  return (
    <Animated.View style={[fill && styles.fill, fading]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
