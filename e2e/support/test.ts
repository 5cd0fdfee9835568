import { test as base, expect, type Request } from '@playwright/test';

const STATIC_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font'];
/** React logs the error of the preview's `render-failure` fault when the error boundary catches it. */
const INJECTED_ERROR = 'Injected render-failure';

/** View capture fetches the bundled fonts to embed them. */
function isBundledAsset(request: Request, baseUrl: string): boolean {
  const { protocol, origin, pathname } = new URL(request.url());
  if (protocol === 'data:' || protocol === 'blob:') {
    return true;
  }
  return (
    origin === new URL(baseUrl).origin &&
    (STATIC_RESOURCE_TYPES.includes(request.resourceType()) ||
      /\.(ttf|png)$/.test(pathname))
  );
}

/** Playwright's `test`, which also fails on a page error, a console error or a network request. */
export const test = base.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ context, baseURL }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', webError =>
        problems.push(`Page error: ${webError.error().stack}`),
      );
      context.on('console', message => {
        const text = message.text();
        if (message.type() === 'error' && !text.includes(INJECTED_ERROR)) {
          problems.push(`Console error: ${text}`);
        }
      });
      context.on('request', request => {
        if (!isBundledAsset(request, baseURL ?? '')) {
          problems.push(`Network request: ${request.url()}`);
        }
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
