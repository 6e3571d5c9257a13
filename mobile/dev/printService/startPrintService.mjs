import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "./chromium.mjs";

const toInches = (points) => `${points / 72}in`;

async function printToPdf(launchOptions, { html, pageSize, margin }) {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const edge = toInches(margin);
    return await page.pdf({
      width: toInches(pageSize.width),
      height: toInches(pageSize.height),
      margin: { top: edge, right: edge, bottom: edge, left: edge },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/**
 * Starts the preview's stand-in for expo-print on a free loopback port. A POST of
 * `{html, pageSize, margin}` (in points) from a page on this computer returns the PDF.
 */
export async function startPrintService() {
  const launchOptions = getChromiumLaunchOptions();

  const server = createServer(async (request, response) => {
    const { origin } = request.headers;
    if (!/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) {
      response.writeHead(403).end(`origin=${origin} is not a loopback origin`);
      return;
    }

    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      const pdf = await printToPdf(launchOptions, await json(request));
      response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
    } catch (error) {
      response.writeHead(500, { "Content-Type": "text/plain" }).end(error.message);
    }
  });

  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
