import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { INITIAL_ZOOM, panBy, zoomAround } from "./zoomGeometry";

const DOUBLE_TAP_SCALE = 2.5;

/**
 * An image that zooms by pinch or double tap. It pans only while `isZoomed`, so that the list
 * around it can be swiped otherwise.
 */
export default function ZoomableImage({ uri, label, width, height, isZoomed, onZoomChange }) {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const image = { width, height };
  const sizes = useSharedValue({ image, frame: image });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(INITIAL_ZOOM));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, sizes.get()));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, sizes.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((point) => {
      if (!isZoomed) {
        zoom.set(withTiming(zoomAround(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, sizes.get())));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => sizes.set({ image, frame: event.nativeEvent.layout })}
        style={styles.frame}
      >
        <Animated.View style={[styles.frame, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            // Decoding at the size of the frame would blur a receipt's print when zoomed.
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  image: { flex: 1, pointerEvents: "none" },
});
