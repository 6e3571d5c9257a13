import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { ANIMATION_DURATION_MS } from "../../styles/tokens";

/** Fades in on mount from `offsetY` below. withTiming honors the reduced-motion setting. */
export default function FadeIn({ offsetY = 0, style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
