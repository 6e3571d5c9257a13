import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { printer } from "../../src/device/printer";

jest.mock("expo-print");

const PDF_URI = "file:///cache/Print/report.pdf";
const PRINT_JOB = {
  html: "<html><head></head><body>$85.50</body></html>",
  pageSize: { width: 595.28, height: 841.89 },
  margin: 40,
};

function hangNextPrint() {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

afterEach(() => jest.runAllTimersAsync());

test("applies the margin through the platform's one mechanism", async () => {
  await printer.printToPdf(PRINT_JOB);

  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect({ html, margins }).toEqual(
    Platform.select({
      ios: { html: PRINT_JOB.html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { html: expect.stringContaining("<style>@page { margin: 40pt; }</style></head>") },
    }),
  );
});

test("passes the page size in whole points, as Android requires", async () => {
  await printer.printToPdf(PRINT_JOB);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test("ignores Android's font scale", async () => {
  await printer.printToPdf(PRINT_JOB);

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(Platform.select({ android: 100 }));
});

test("runs one job at a time", async () => {
  hangNextPrint();

  Promise.allSettled([printer.printToPdf(PRINT_JOB), printer.printToPdf(PRINT_JOB)]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test("a job that hangs times out and frees the printer", async () => {
  hangNextPrint();

  const results = Promise.allSettled([
    printer.printToPdf(PRINT_JOB),
    printer.printToPdf(PRINT_JOB),
  ]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([{ status: "rejected" }, { value: { uri: PDF_URI } }]);
});
