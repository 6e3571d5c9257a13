import "./mockMissingNativeModules";

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { enableForegroundAlerts, notifier } from "../../src/device/notifier";

jest.mock("expo-notifications");

const ALERT = {
  id: "alert-1",
  reminderId: "reminder-1",
  title: "Replace air filter",
  body: "Unit 2B",
  date: new Date(2027, 0, 16, 9),
};
const TAP_RESPONSE = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: {
    request: { identifier: "alert-1", content: { data: { reminderId: "reminder-1" } } },
  },
};
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

describe("permission", () => {
  test.each([
    [{ status: "granted", canAskAgain: true }, "granted"],
    [{ status: "undetermined", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: false }, "denied"],
  ])("reads %j as %s", async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expected);
  });

  test("a refused prompt is denied", async () => {
    expect(await notifier.requestPermission()).toBe("denied");
  });

  test("only Android has a channel by the time of the prompt", async () => {
    let channels;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channels = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { status: "granted" };
    });

    await notifier.requestPermission();

    const channel = { name: "Reminders", importance: Notifications.AndroidImportance.HIGH };
    expect(channels).toEqual(Platform.select({ android: [["reminders", channel]], ios: [] }));
  });
});

describe("scheduling", () => {
  test("gives expo-notifications a date trigger at the alert's instant", async () => {
    await notifier.schedule(ALERT);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "alert-1",
      content: {
        title: "Replace air filter",
        body: "Unit 2B",
        sound: true,
        data: { reminderId: "reminder-1" },
      },
      trigger: { type: "date", date: new Date(2027, 0, 16, 9), channelId: "reminders" },
    });
  });

  test("skips an alert whose instant has passed", async () => {
    await notifier.schedule({ ...ALERT, date: new Date(2027, 0, 15, 9) });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("lists scheduled alerts by id", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      TAP_RESPONSE.notification.request,
    ]);

    expect(await notifier.listScheduledIds()).toEqual(["alert-1"]);
  });

  test("cancels an alert by id", async () => {
    await notifier.cancel("alert-1");

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("alert-1");
  });

  test("dismisses delivered alerts", async () => {
    await notifier.dismissAll();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test("shows an alert that fires while the app is open", async () => {
    enableForegroundAlerts();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe("onOpen", () => {
  const handleOpen = jest.fn();

  function emitResponse(response) {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(response);
  }

  test("delivers the tap that cold-started the app to the first subscriber only", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

    notifier.onOpen(handleOpen);
    notifier.onOpen(handleOpen);

    expect(handleOpen.mock.calls).toEqual([["reminder-1"]]);
  });

  test("delivers a tap in a running app without replaying it later", () => {
    notifier.onOpen(handleOpen);

    emitResponse(TAP_RESPONSE);
    notifier.onOpen(handleOpen);

    expect(handleOpen.mock.calls).toEqual([["reminder-1"]]);
  });

  test("ignores a notification that names no reminder", () => {
    notifier.onOpen(handleOpen);

    emitResponse({ notification: { request: { content: { data: null } } } });

    expect(handleOpen).not.toHaveBeenCalled();
  });

  test("returns a function that unsubscribes", () => {
    const unsubscribe = notifier.onOpen(handleOpen);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
