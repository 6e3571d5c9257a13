// Runs the server's Python in backend/ with this script's arguments, signals and exit code.
import { spawn } from "node:child_process";
import { constants } from "node:os";
import { backendDirectory, findPython } from "./pythonEnvironment.mjs";

const python = spawn(findPython(), process.argv.slice(2), {
  cwd: backendDirectory,
  stdio: "inherit",
});

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => python.kill(signal));
}

python.on("exit", (exitCode, signal) => process.exit(exitCode ?? 128 + constants.signals[signal]));
