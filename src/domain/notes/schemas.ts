import * as v from 'valibot';
import {
  categoryNameSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../fieldSchemas';

export const MAX_NOTE_TITLE_LENGTH = 200;
export const MAX_NOTE_BODY_LENGTH = 200_000;

export const noteSchema = v.object({
  id: idSchema,
  title: createTextSchema(MAX_NOTE_TITLE_LENGTH),
  body: createTextSchema(MAX_NOTE_BODY_LENGTH),
  categoryId: v.nullable(idSchema),
  starred: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const noteCategorySchema = v.object({
  id: idSchema,
  name: categoryNameSchema,
  colour: v.pipe(v.string(), v.hexColor()),
});

export type Note = v.InferOutput<typeof noteSchema>;
export type NoteCategory = v.InferOutput<typeof noteCategorySchema>;
