// Generates the OpenAPI document and the app's API types. With --check, fails if either is stale.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import generateTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { backendDirectory, findPython } from "./pythonEnvironment.mjs";

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });

const openApiJson = execFileSync(findPython(), ["-m", "dev.print_openapi"], {
  cwd: backendDirectory,
  encoding: "utf8",
});
const typeNodes = await generateTypes(JSON.parse(openApiJson), { defaultNonNullable: false });

const generatedFiles = {
  "backend/openapi.json": openApiJson,
  "mobile/src/services/apiTypes.d.ts": COMMENT_HEADER + astToString(typeNodes),
};

for (const [relativePath, content] of Object.entries(generatedFiles)) {
  const filePath = path.resolve(import.meta.dirname, "..", relativePath);
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, "utf8") !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
