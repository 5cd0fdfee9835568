import type { Page } from '@playwright/test';
import { auditPage } from './audit/auditPage';
import { expect, test } from './support/test';

const HEADING = '<div role="heading">Title</div>';
const PROSE = 'A sentence that is far too long for its box';
const ELLIPSIS =
  'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
const TARGET = 'width: 48px; height: 48px';
const CHART = '<svg width="200" height="200"></svg>';

async function auditHtml(page: Page, html: string): Promise<string[]> {
  await page.setContent(`
    <meta name="viewport" content="width=device-width, minimum-scale=1" />
    <body style="height: 100vh; margin: 0; overflow: hidden; font: 16px/20px sans-serif">${html}</body>`);
  return auditPage(page);
}

const DEFECTS: [expectedMessage: string, html: string][] = [
  [
    'Clipped text: "A sentence',
    `<div style="width: 80px; height: 30px; overflow: hidden">${PROSE}</div>`,
  ],
  [
    'Clipped text: "Unbreakable',
    '<div style="width: 40px; overflow: hidden">Unbreakable</div>',
  ],
  [
    'Clipped text: "Half a line',
    `<div style="height: 9px; ${ELLIPSIS}">Half a line</div>`,
  ],
  [
    'Text overflows its container: "Unbreakable',
    '<div style="width: 40px; border: 1px solid">Unbreakable</div>',
  ],
  [
    'Truncated amount: "$99,999.99"',
    `<div style="width: 50px; ${ELLIPSIS}">$99,999.99</div>`,
  ],
  [
    'Truncated amount: "Amount"',
    `<input aria-label="Amount" inputmode="decimal" value="99999999.99" style="${TARGET}" />`,
  ],
  [
    'Wrapped amount: "$99,999.99"',
    '<div style="width: 50px; overflow-wrap: anywhere">$99,999.99</div>',
  ],
  [
    'Overlapping text: "One" and "Two"',
    '<div>One</div><div style="margin-top: -14px">Two</div>',
  ],
  [
    'Control overflows horizontally: "Wide"',
    '<div role="button" style="width: 500px; height: 48px">Wide</div>',
  ],
  [
    'Touch target of 48 x 40 pt: "Low"',
    '<div role="button" style="width: 48px; height: 40px">Low</div>',
  ],
  [
    'Control without a role: "Tap"',
    `<div tabindex="0" style="${TARGET}">Tap</div>`,
  ],
  ['Control without a name', `<div role="button" style="${TARGET}"></div>`],
  [
    'Control without aria-checked: "Paid"',
    `<div role="switch" style="${TARGET}">Paid</div>`,
  ],
  ['Chart without a text equivalent', CHART],
  ['No heading: "Goals"', '<div role="dialog" aria-label="Goals">Text</div>'],
];

const EXEMPTIONS: [description: string, html: string][] = [
  ['an ellipsis', `<div style="width: 80px; ${ELLIPSIS}">${PROSE}</div>`],
  [
    'clamped lines',
    `<div style="width: 80px; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2">${PROSE}</div><div>Below</div>`,
  ],
  [
    'a horizontal scroller',
    `<div style="overflow: auto hidden; white-space: nowrap">${PROSE.repeat(3)}</div>`,
  ],
  ['a link in a sentence', '<div>Read <span role="link">this</span></div>'],
  [
    'text under an opaque surface',
    '<div>Row</div><div style="position: relative; top: -20px; background: white">Dock</div>',
  ],
  [
    'a covered screen',
    '<div aria-hidden="true" style="height: 600px"><div style="width: 40px; overflow: hidden">Unbreakable</div></div>',
  ],
  [
    'a touch area around an input',
    `<div tabindex="0"><input aria-label="Amount" style="${TARGET}" /></div>`,
  ],
  ['a labelled chart', `<div role="img" aria-label="Food 40%">${CHART}</div>`],
];

for (const [expectedMessage, html] of DEFECTS) {
  test(`the audit reports ${expectedMessage}`, async ({ page }) => {
    expect(await auditHtml(page, HEADING + html)).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });
}

test('the audit reports a screen without a heading', async ({ page }) => {
  expect(await auditHtml(page, 'Text')).toEqual(['No heading: "Text"']);
});

for (const [description, html] of EXEMPTIONS) {
  test(`the audit accepts ${description}`, async ({ page }) => {
    expect(await auditHtml(page, HEADING + html)).toEqual([]);
  });
}
