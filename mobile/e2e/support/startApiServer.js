import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { withTimeout } from "es-toolkit";
import getPort from "get-port";
import { ROOT_DIRECTORY } from "./paths";

const START_TIMEOUT_MS = 120_000;

/**
 * Starts the dev server on a free loopback port, with a temporary database and media directory.
 * Given another server's `storageEnv`, it shares that server's data instead.
 */
export async function startApiServer({ previewUrl, storageEnv }) {
  const port = await getPort({ host: "127.0.0.1" });
  const args = [`--port=${port}`, "--host=127.0.0.1", `--app-url=${previewUrl}/sign-in.html`];
  if (!storageEnv) args.push("--temporary");

  const child = spawn(process.execPath, ["scripts/python.mjs", "-m", "dev", ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...storageEnv },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  // An open port is no proof of readiness: another process can bind it before this server does.
  const listening = new Promise((resolve) => {
    createInterface(child.stderr).on("line", (line) => {
      if (line.includes("Uvicorn running on")) resolve();
      if (!line.startsWith("INFO:")) console.error(line);
    });
  });
  const exited = once(child, "exit");

  async function stop() {
    child.kill();
    await exited;
  }

  try {
    const failed = exited.then(([exitCode]) => {
      throw new Error(`The dev server exited with exitCode=${exitCode}`);
    });
    await withTimeout(() => Promise.race([listening, failed]), START_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw error;
  }

  const printedSettings = [...output.matchAll(/^(DATABASE_URL|MEDIA_DIRECTORY)=(.+)$/gm)];
  return {
    url: `http://127.0.0.1:${port}`,
    storageEnv: Object.fromEntries(printedSettings.map(([, name, value]) => [name, value])),
    stop,
  };
}
