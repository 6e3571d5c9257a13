import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "../context/DeviceContext";

/**
 * Opens the reminder of a tapped alert. Call it from a signed-in screen that stays mounted: the tap
 * that launched the app is delivered on subscription, when the store and the navigator are ready.
 */
export function useAlertNavigation() {
  const navigation = useNavigation();
  const { notifier } = useDevice();

  useEffect(
    () => notifier.onOpen((reminderId) => navigation.navigate("ReminderDetail", { reminderId })),
    [navigation, notifier],
  );
}
