import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { startPrintService } from "../../dev/printService/startPrintService.mjs";
import { ROOT_DIRECTORY } from "./paths";
import { startApiServer } from "./startApiServer";

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile/dev");

function buildPreview() {
  const args = [require.resolve("expo/bin/cli"), "export", "--platform=web", "--no-minify"];
  execFileSync(process.execPath, args, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}

async function startPreviewServer() {
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, "dist"), { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

/** Builds the preview, unless SKIP_PREVIEW_BUILD is set, and starts the servers that tests share. */
export default async function setUpServers() {
  if (!process.env.SKIP_PREVIEW_BUILD) buildPreview();

  const previewServer = await startPreviewServer();
  const printService = await startPrintService();
  const apiServer = await startApiServer({ previewUrl: previewServer.url });

  // Playwright's workers inherit the environment.
  process.env.E2E_SERVERS = JSON.stringify({
    previewUrl: previewServer.url,
    printServiceUrl: printService.url,
    serverUrl: apiServer.url,
    storageEnv: apiServer.storageEnv,
  });

  return () => Promise.all([previewServer, printService, apiServer].map(({ stop }) => stop()));
}
