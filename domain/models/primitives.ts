import * as z from 'zod/v3';

/** Safe as a Firestore document id, a file name and a URL path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export const E164_PATTERN = /^\+[1-9]\d{3,14}$/;
export const e164Schema = z.string().regex(E164_PATTERN);

/** Milliseconds since the Unix epoch, so always UTC. */
export const epochMsSchema = z.number().int().min(0).max(8.64e15);

export const countSchema = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);

/** A coordinate or length as a fraction of the width or height that contains it. */
export const fractionSchema = z.number().min(0).max(1);

/** Clockwise degrees. */
export const rotationSchema = z.union([
  z.literal(0),
  z.literal(90),
  z.literal(180),
  z.literal(270),
]);
export type Rotation = z.infer<typeof rotationSchema>;

export const languageSchema = z.enum(['en', 'fa']);
export type Language = z.infer<typeof languageSchema>;
