import { z } from 'zod';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

// An id is part of a storage key, so it cannot hold a key separator.
const idSchema = z.string().regex(/^[\w-]{1,64}$/);

// One fixed precision, so that timestamps sort as strings.
const timestampSchema = z.iso.datetime({ precision: 3 });

export const storedNoteSchema = z.object({
  id: idSchema,
  body: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastTotal: z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .nullable(),
  lastTotalUnit: z.string().nullable(),
  /** Identifies the settings that `lastTotal` was computed with. Null until it matches `body`. */
  totalSettingsKey: z.string().nullable(),
  isPinned: z.boolean(),
  deletedAt: timestampSchema.nullable(),
});

type StoredNote = z.infer<typeof storedNoteSchema>;

/** `title` is derived from `body`, and is empty for a blank note. */
export type Note = StoredNote & { title: string };

/** Counts code points, of which each takes one or two UTF-16 code units. */
function isWithinNameLimit(name: string): boolean {
  return (
    name.length <= 2 * MAX_TEMPLATE_NAME_LENGTH && [...name].length <= MAX_TEMPLATE_NAME_LENGTH
  );
}

/** Trims the name. An issue's message is the code 'empty' or 'tooLong', for the form to translate. */
export const templateNameSchema = z
  .string()
  .trim()
  .min(1, 'empty')
  .refine(isWithinNameLimit, 'tooLong');

export const templateSchema = z.object({
  id: idSchema,
  name: templateNameSchema,
  body: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Template = z.infer<typeof templateSchema>;
