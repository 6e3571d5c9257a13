// Asserts on generated native projects, because `expo config` omits what the template adds.
import { difference, uniq } from "es-toolkit";
import { AndroidConfig, XML } from "expo/config-plugins";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { darkPalette, lightPalette } from "../../src/styles/palettes";

const MOBILE_DIRECTORY = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.js", "package.json", "plugins", "src/assets"];
const PREBUILD_TIMEOUT_MS = 240_000;

let projectDirectory;

const getIosPath = (filePath) => path.join(projectDirectory, "ios/Mendbook", filePath);
const getAndroidPath = (filePath) => path.join(projectDirectory, "android", filePath);
const getResourcePath = (filePath) => getAndroidPath(`app/src/main/res/${filePath}`);
const readText = (filePath) => fs.readFileSync(filePath, "utf8");

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "mendbook-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(MOBILE_DIRECTORY, "../node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  const cliArguments = [require.resolve("expo/bin/cli"), "prebuild", "--no-install"];
  await promisify(execFile)(process.execPath, cliArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

describe("iOS", () => {
  const readInfoPlist = () => readText(getIosPath("Info.plist")).replace(/>\s+</g, "><");

  test.each([
    ["is named Mendbook", "CFBundleDisplayName", "<string>Mendbook</string>"],
    ["handles the sign-in scheme", "CFBundleURLSchemes", "<array><string>mendbook</string>"],
    ["follows the system appearance", "UIUserInterfaceStyle", "<string>Automatic</string>"],
    ["has one background mode", "UIBackgroundModes", "<array><string>processing</string></array>"],
    ["allows plain HTTP on the local network", "NSAllowsLocalNetworking", "<true/>"],
    ["requires HTTPS elsewhere", "NSAllowsArbitraryLoads", "<false/>"],
    [
      "explains the camera prompt",
      "NSCameraUsageDescription",
      "<string>Mendbook uses the camera to photograph",
    ],
  ])("%s", (_, key, value) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key>${value}`);
  });

  test("has Mendbook's bundle identifier", () => {
    expect(readText(getIosPath("../Mendbook.xcodeproj/project.pbxproj"))).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.mendbook\.app"?;/,
    );
  });

  test("is portrait only", () => {
    expect(readInfoPlist()).not.toContain("Landscape");
  });

  test("declares no unused permission", () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      // expo-dev-client's build phase removes this one from a release build.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("has no entitlement", () => {
    expect(readText(getIosPath("Mendbook.entitlements"))).not.toContain("<key>");
  });

  test.each([
    "AppIcon.appiconset/App-Icon-1024x1024@1x.png",
    "SplashScreenLogo.imageset/image@3x.png",
    "SplashScreenLogo.imageset/dark_image@3x.png",
  ])("has the image %s", (imagePath) => {
    expect(fs.existsSync(getIosPath(`Images.xcassets/${imagePath}`))).toBe(true);
  });
});

describe("Android", () => {
  const { Manifest } = AndroidConfig;
  let androidManifest;

  const getApplicationAttributes = () => Manifest.getMainApplication(androidManifest).$;

  function listPermissions({ isRemoved }) {
    return androidManifest.manifest["uses-permission"]
      .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
      .map((element) => element.$["android:name"].replace("android.permission.", ""));
  }

  beforeAll(async () => {
    androidManifest = await Manifest.readAndroidManifestAsync(
      getAndroidPath("app/src/main/AndroidManifest.xml"),
    );
  });

  test("has Mendbook's application id", () => {
    expect(readText(getAndroidPath("app/build.gradle"))).toMatch(
      /applicationId\W+com\.mendbook\.app'/,
    );
  });

  test("handles the sign-in scheme", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toContain("mendbook");
  });

  test("is portrait only", () => {
    expect(Manifest.getMainActivity(androidManifest).$["android:screenOrientation"]).toBe(
      "portrait",
    );
  });

  test("declares no unused permission", () => {
    expect(listPermissions({ isRemoved: false })).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  });

  test("removes every unused permission that an Expo library declares", () => {
    const { dependencies } = JSON.parse(readText(path.join(MOBILE_DIRECTORY, "package.json")));
    const libraryPermissions = Object.keys(dependencies)
      .map((name) =>
        path.join(projectDirectory, "node_modules", name, "android/src/main/AndroidManifest.xml"),
      )
      .filter((manifestPath) => fs.existsSync(manifestPath))
      .flatMap(
        (manifestPath) =>
          readText(manifestPath).match(/(?<=name="android\.permission\.)\w+/g) ?? [],
      );

    const remaining = difference(uniq(libraryPermissions), listPermissions({ isRemoved: true }));

    expect(remaining.sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("keeps receipts out of backups and phone-to-phone transfers", () => {
    expect(getApplicationAttributes()).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("allows plain HTTP only in a development build", () => {
    expect(readText(getAndroidPath("app/src/debug/AndroidManifest.xml"))).toContain(
      'android:usesCleartextTraffic="true"',
    );
    expect(getApplicationAttributes()).not.toHaveProperty("android:usesCleartextTraffic");
  });

  test.each([
    ["raises AsyncStorage's size limit", "AsyncStorage_db_size_in_MB=512"],
    ["leaves out the barcode scanner", "expo.camera.barcode-scanner-enabled=false"],
  ])("%s", (_, property) => {
    expect(readText(getAndroidPath("gradle.properties"))).toContain(property);
  });

  test.each([
    ["values", lightPalette.background, lightPalette.brandFill],
    ["values-night", darkPalette.background, darkPalette.brandForeground],
  ])("%s has the palette's splash and accent colors", async (directory, background, accent) => {
    const colors = await XML.readXMLAsync({ path: getResourcePath(`${directory}/colors.xml`) });

    expect(AndroidConfig.Colors.getColorsAsObject(colors)).toMatchObject({
      splashscreen_background: background,
      colorAccent: accent,
    });
  });

  test.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("has the image %s", (imagePath) => {
    expect(fs.existsSync(getResourcePath(imagePath))).toBe(true);
  });
});
