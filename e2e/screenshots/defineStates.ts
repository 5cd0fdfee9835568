import type { Page } from '@playwright/test';
import path from 'node:path';
import { createFixture } from '../../dev/fixtures/createFixture';
import type { FixtureName, PreviewOptions } from '../../dev/previewOptions';
import type { AppData } from '../../src/domain/appData';
import { auditPage } from '../audit/auditPage';
import { openApp } from '../support/app';
import { test } from '../support/test';
import {
  applyVariant,
  disableToastTimeouts,
  setInsets,
  waitUntilSettled,
} from './emulation';
import {
  DEVICES,
  getVariantName,
  LAUNCH_VARIANT,
  listLaunches,
  type Launch,
} from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/screenshots');
const DEFAULT_FIXTURES: FixtureName[] = ['sample', 'boundary-values'];
const SECOND_AUDIT_DELAY_MS = 500;

interface ScreenState extends Pick<PreviewOptions, 'fault' | 'locale'> {
  /** Unique, and prefixed with the feature: `notes-grid`. */
  name: string;
  /** Defaults to `sample` and `boundary-values`. `empty` is a fresh install. */
  fixtures?: FixtureName[];
  /** Keeps toasts from timing out. */
  hasToast?: boolean;
  /** Navigates from the launched app to the state. `data` is the fixture's content. */
  open?: (page: Page, data: AppData) => Promise<unknown>;
}

async function findDefects(page: Page, state: ScreenState): Promise<string[]> {
  const options = { isLoading: state.fault === 'loading' };
  await waitUntilSettled(page);
  if ((await auditPage(page, options)).length === 0) {
    return [];
  }
  // A list can measure its rows again after a pause; only a lasting defect counts.
  await page.waitForTimeout(SECOND_AUDIT_DELAY_MS);
  await waitUntilSettled(page);
  return auditPage(page, options);
}

async function renderLaunch(
  page: Page,
  state: ScreenState,
  { fixture, themeSetting, variants }: Launch,
): Promise<void> {
  const { name, fault, locale, hasToast, open } = state;
  const session = await page.context().newCDPSession(page);
  await setInsets(session, DEVICES[LAUNCH_VARIANT.device].insets);
  if (hasToast) {
    await disableToastTimeouts(page);
  }
  await openApp(page, { fixture, theme: themeSetting, fault, locale });
  await open?.(page, createFixture(fixture));
  await waitUntilSettled(page);

  const failures: string[] = [];
  for (const [index, variant] of variants.entries()) {
    const imageName = `${name}/${getVariantName(fixture, variant)}.png`;
    await applyVariant(
      page,
      session,
      variant,
      variants[index - 1] ?? LAUNCH_VARIANT,
    );
    const defects = await findDefects(page, state);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, imageName) });
    if (defects.length > 0) {
      failures.push([imageName, ...defects].join('\n  '));
    }
  }
  if (failures.length > 0) {
    throw new Error(`The audit found defects:\n${failures.join('\n')}`);
  }
}

/** Declares the tests that render and audit every variant of `states`. */
export function defineStates(states: ScreenState[]): void {
  for (const state of states) {
    for (const launch of listLaunches(state.fixtures ?? DEFAULT_FIXTURES)) {
      test(`${state.name} ${launch.fixture} ${launch.themeSetting}`, ({
        page,
      }) => renderLaunch(page, state, launch));
    }
  }
}
