import { Camera } from "expo-camera";

import Viewfinder from "./Viewfinder";

export const camera = {
  async requestPermission() {
    const { status } = await Camera.requestCameraPermissionsAsync();
    return status;
  },
  Viewfinder,
};
