import * as z from 'zod';

/**
 * Control characters other than tab and line breaks, and halves of surrogate pairs. They come only by pasting,
 * and PostgreSQL cannot store them all.
 */
const UNPRINTABLE = /[^\P{Cc}\t\r\n]|\p{Cs}/gu;

export const id = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Must be an id: up to 64 letters, digits, - or _')
  // Ids are used as keys of objects, which all have `constructor` and the like.
  .refine((value) => !(value in Object.prototype), 'Is a reserved word, which cannot be an id');

export const text = (max: number) =>
  z
    .string()
    .overwrite((typed) => typed.replace(UNPRINTABLE, '').trim())
    .max(max, `Must be at most ${max} characters`);

export const requiredText = (max: number) => text(max).min(1, 'Must not be empty');

/** Left out, null and blank all become null. */
export const optional = <T extends z.ZodType<string>>(schema: T) =>
  z
    .union([schema, z.literal('').transform(() => null), z.null()], {
      error: (issue) => issue.errors[0]?.[0]?.message,
    })
    .default(null);

export const optionalText = (max: number) =>
  text(max)
    .nullable()
    .default(null)
    .overwrite((value) => value || null);

export const idList = (max: number) =>
  z
    .array(id)
    .max(max, `Must hold at most ${max} entries`)
    .overwrite((ids) => [...new Set(ids)])
    .default([]);

export const instant = z.iso.datetime({ offset: true, error: 'Must be a time such as 2027-01-31T09:00:00Z' });
export const day = z.iso.date('Must be a date such as 2027-01-31');
export const timeOfDay = z.iso.time({ precision: -1, error: 'Must be a time such as 18:30' });

/** The address of a picture or video uploaded to this server. */
export const mediaUrl = z.string().regex(/^\/media\/[\w-]{1,64}\.\w{3,4}$/, 'Must be an uploaded file');

export const recordMeta = { id, accountId: id, createdAt: instant };
