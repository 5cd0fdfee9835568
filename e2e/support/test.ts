import { test as base, expect, type Request } from '@playwright/test';

const STATIC_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font'];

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
        if (message.type() === 'error') {
          problems.push(`Console error: ${message.text()}`);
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
