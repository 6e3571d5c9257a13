import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );

  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    const location = configuredPath ? `at CHROMIUM_PATH=${configuredPath}` : "on PATH";
    throw new Error(
      `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium. Throws when there is none. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      "--font-render-hinting=none",
    ],
  };
}
