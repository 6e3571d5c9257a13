import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

/** `ref.current.takePicture()` rejects until `onReady` has been called. */
export default function Viewfinder({ ref, style, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri } = await cameraRef.current.takePictureAsync();
      return { uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, so iOS would otherwise save a landscape photo sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
