import { prettifyError } from 'zod';
import type * as z from 'zod/v3';

import { ApiError } from '@/domain/api/errors';

const MAX_MESSAGE_LENGTH = 1000;

/** A length limit can cut an emoji in half, and Firestore fails on the lone surrogate. */
function replaceLoneSurrogates(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value), (_key, field: unknown) =>
    typeof field === 'string' ? field.toWellFormed() : field,
  );
}

/** Throws `invalid_request`, naming each offending field, when `input` does not match. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return replaceLoneSurrogates(result.data) as z.output<Schema>;
  throw new ApiError('invalid_request', prettifyError(result.error).slice(0, MAX_MESSAGE_LENGTH));
}
