import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";
import openApi from "../../../backend/openapi.json";

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, "openapi");

function findPathTemplate(path) {
  return Object.keys(openApi.paths).find((template) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, "[^/]+")}$`).test(path),
  );
}

/** `segments` locates a request body or a response within the operation. */
function listErrors({ method, url }, segments, json) {
  const pointer = [
    "paths",
    findPathTemplate(url),
    method,
    ...segments,
    "content",
    "application/json",
    "schema",
  ]
    .map((segment) => encodeURIComponent(segment.replaceAll("/", "~1")))
    .join("/");
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  return validate(JSON.parse(json))
    ? []
    : [`${method} ${url} ${segments}: ${ajv.errorsText(validate.errors)}`];
}

/** Checks an axios adapter's response against openapi.json, and its request if that was accepted. */
export function listSchemaViolations({ config, status, headers, data }) {
  const responseJson =
    headers["content-type"] === "application/json" ? Buffer.from(data).toString() : null;
  const isSuccess = status < 300;
  const wasAccepted = isSuccess && !JSON.parse(responseJson)?.errors?.length;
  const responseKey = isSuccess ? String(status) : "default";
  return [
    ...(responseJson ? listErrors(config, ["responses", responseKey], responseJson) : []),
    ...(wasAccepted && typeof config.data === "string"
      ? listErrors(config, ["requestBody"], config.data)
      : []),
  ];
}
