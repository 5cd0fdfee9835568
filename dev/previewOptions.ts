import * as v from 'valibot';
import { THEME_SETTINGS } from '../src/domain/settings/schemas';

const FIXTURE_NAMES = ['empty', 'sample', 'large', 'boundary-values'] as const;
const FAULTS = [
  'read-failure',
  'write-failure',
  'corrupt-record',
  'loading',
  'render-failure',
] as const;

/** The query parameters of app.html, described in docs/testing.md. */
const previewOptionsSchema = v.object({
  fixture: v.optional(v.picklist(FIXTURE_NAMES)),
  theme: v.optional(v.picklist(THEME_SETTINGS)),
  fontScale: v.optional(v.pipe(v.string(), v.toNumber(), v.minValue(0.5))),
  locale: v.optional(v.string()),
  fault: v.optional(v.picklist(FAULTS)),
  persist: v.optional(v.pipe(v.string(), v.parseBoolean())),
});

export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;
export type FixtureName = (typeof FIXTURE_NAMES)[number];
export type Fault = (typeof FAULTS)[number];

export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = Object.fromEntries(new URLSearchParams(query));
  return v.parse(previewOptionsSchema, parameters);
}
