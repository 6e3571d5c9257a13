// Playwright defines `previewServiceUrls`, so one build works with servers on any port.
export const { serverUrl, printServiceUrl } = globalThis.previewServiceUrls ?? {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  printServiceUrl: process.env.EXPO_PUBLIC_PRINT_SERVICE_URL,
};
