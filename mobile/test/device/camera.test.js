import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "../../src/device/camera";

const { Viewfinder } = camera;

test.each(["granted", "denied"])("reports a %s camera permission", async (status) => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ status });

  expect(await camera.requestPermission()).toBe(status);
});

test("takePicture returns the photo's URI", async () => {
  const picture = { uri: "file:///cache/Camera/a.jpg", width: 3024, height: 4032, format: "jpg" };
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(picture);
  const ref = createRef();
  render(<Viewfinder ref={ref} />);

  expect(await ref.current.takePicture()).toEqual({ uri: picture.uri });
});

test("passes the torch state and handlers to the camera view", () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];

  render(<Viewfinder isTorchOn onReady={onReady} onError={onError} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});
