import { existsSync } from "node:fs";
import path from "node:path";

const INSTALL_COMMAND =
  "python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.txt";

export const backendDirectory = path.resolve(import.meta.dirname, "../backend");

/** Returns the path of the server's Python, or exits with the command that installs it. */
export function findPython() {
  const pythonPath = path.join(backendDirectory, ".venv/bin/python");
  if (!existsSync(path.join(backendDirectory, ".venv/bin/uvicorn"))) {
    console.error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}
