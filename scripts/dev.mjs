// Starts the API, the print service, the browser preview and Metro for a phone.
// With --localhost, every address is a loopback address, which a phone cannot reach.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import getPort, { portNumbers } from "get-port";
import waitOn from "wait-on";
import { startPrintService } from "../mobile/dev/printService/startPrintService.mjs";

const LOOPBACK_ADDRESS = "127.0.0.1";

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

/** Expo's REACT_NATIVE_PACKAGER_HOSTNAME overrides it on a computer with several networks. */
function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? LOOPBACK_ADDRESS;
}

const { values: options } = parseArgs({ options: { localhost: { type: "boolean" } } });
const listenAddress = options.localhost ? LOOPBACK_ADDRESS : "0.0.0.0";
const phoneAddress = options.localhost ? LOOPBACK_ADDRESS : findLanAddress();

const runningProcesses = new Set();
let isStopping = false;

async function stopProcesses(exitCode) {
  if (isStopping) return;
  isStopping = true;
  runningProcesses.forEach((child) => child.kill());
  await Promise.all([...runningProcesses].map((child) => once(child, "exit")));
  process.exit(exitCode);
}

/** Runs a Node script. When it exits, everything else stops too. */
function startProcess(args, { cwd, env, stdin = "ignore" } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
    stdio: [stdin, "inherit", "inherit"],
  });
  runningProcesses.add(child);
  child.on("exit", (exitCode) => {
    runningProcesses.delete(child);
    stopProcesses(exitCode ?? 1);
  });
}

function startExpo(args, processOptions) {
  const expoCli = fileURLToPath(import.meta.resolve("expo/bin/cli"));
  startProcess([expoCli, "start", ...args], processOptions);
}

const findPort = (firstPort) => getPort({ port: portNumbers(firstPort, firstPort + 20) });
const waitForPort = (port) => waitOn({ resources: [`tcp:localhost:${port}`] });

process.on("SIGINT", () => stopProcesses(0));
process.on("SIGTERM", () => stopProcesses(0));

const printService = await startPrintService().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const apiPort = await findPort(8000);
const metroPort = await findPort(8081);
const previewPort = await findPort(8082);
const previewUrl = `http://localhost:${previewPort}`;
const phoneServerUrl = `http://${phoneAddress}:${apiPort}`;

// The API starts alone, so a missing virtual environment or database is the only output.
startProcess(
  [
    resolvePath("python.mjs"),
    "-m",
    "dev",
    `--host=${listenAddress}`,
    `--port=${apiPort}`,
    `--app-url=${previewUrl}/sign-in.html`,
  ],
  { env: { PUBLIC_URL: phoneServerUrl } },
);
await waitForPort(apiPort);

startExpo(["--localhost", `--port=${previewPort}`], {
  cwd: resolvePath("../mobile/dev"),
  env: {
    EXPO_PUBLIC_SERVER_URL: `http://${LOOPBACK_ADDRESS}:${apiPort}`,
    EXPO_PUBLIC_PRINT_SERVICE_URL: printService.url,
  },
});
await waitForPort(previewPort);

startExpo([options.localhost ? "--localhost" : "--lan", `--port=${metroPort}`], {
  cwd: resolvePath("../mobile"),
  env: { EXPO_PUBLIC_SERVER_URL: phoneServerUrl, REACT_NATIVE_PACKAGER_HOSTNAME: phoneAddress },
  stdin: "inherit",
});
await waitForPort(metroPort);

console.log(`
Mendbook is running. Press Ctrl+C to stop.
  Browser preview    ${previewUrl}
  Metro for a phone  http://${phoneAddress}:${metroPort}
  API                ${phoneServerUrl}
Sign-in codes appear here and in the preview's dev panel.
`);
