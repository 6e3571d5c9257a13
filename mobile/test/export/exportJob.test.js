import { createEnvironment, PHOTO, runExport } from "./exportHarness";

const ZIP_REQUEST = { format: "zip", records: [{ attachments: [PHOTO, PHOTO, PHOTO] }] };

test("reports progress before each file", async () => {
  const steps = [];

  await runExport(
    ZIP_REQUEST,
    createEnvironment({
      onProgress: ({ completedCount, totalCount }) => steps.push(`${completedCount}/${totalCount}`),
    }),
  );

  expect(steps).toEqual(["0/3", "1/3", "2/3"]);
});

test("reads each file before it loads the next", async () => {
  const environment = createEnvironment();
  const readBytes = jest.spyOn(environment.device.files, "readBytes");
  const readCounts = [];
  function loadAttachmentUri(attachment) {
    readCounts.push(readBytes.mock.calls.length);
    return environment.loadAttachmentUri(attachment);
  }

  await runExport(ZIP_REQUEST, { ...environment, loadAttachmentUri });

  expect(readCounts).toEqual([0, 1, 2]);
});

test("starts a second export only after the first has ended", async () => {
  const steps = [];

  await Promise.all(
    ["first", "second"].map((name) =>
      runExport(ZIP_REQUEST, createEnvironment({ onProgress: () => steps.push(name) })),
    ),
  );

  expect(steps).toEqual(["first", "first", "first", "second", "second", "second"]);
});

describe("cancelled during a download that never ends", () => {
  let environment;

  beforeEach(async () => {
    const abortController = new AbortController();
    const loadAttachmentUri = jest.fn(
      () => new Promise(() => setImmediate(() => abortController.abort())),
    );
    environment = createEnvironment({ signal: abortController.signal, loadAttachmentUri });
    await expect(runExport(ZIP_REQUEST, environment)).rejects.toThrow("cancelled");
  });

  test("loads no further file", () => {
    expect(environment.loadAttachmentUri).toHaveBeenCalledTimes(1);
  });

  test("leaves no partial file", () => {
    expect(environment.device.files.temporaryFiles.size).toBe(0);
  });

  test("does not block the next export", async () => {
    await expect(runExport(ZIP_REQUEST)).resolves.toMatchObject({ omissions: [] });
  });
});

test.each(["pdf", "csv", "zip"])("a %s export rejects when storage is full", async (format) => {
  const environment = createEnvironment();
  environment.device.files.setWritesFailing(true);

  await expect(runExport({ format }, environment)).rejects.toThrow("No space left");
});
