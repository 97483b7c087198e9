import * as z from 'zod';

/** Consecutive E.164 numbers, as integers. 15 digits fit a double exactly. */
export interface NumberRange {
  first: number;
  last: number;
}

const numberRangeSchema = z
  .string()
  .regex(
    /^\+[1-9]\d{6,14}(-\+[1-9]\d{6,14})?$/,
    'Expected an E.164 number, or two joined by a hyphen',
  )
  .transform((text): NumberRange => {
    const [first, last = first] = text.split('-').map(Number);
    return { first, last };
  })
  .refine(
    ({ first, last }) => first <= last && String(first).length === String(last).length,
    'Expected an ascending range of numbers of equal length',
  );

function areRangesDisjoint(ranges: NumberRange[]): boolean {
  return ranges
    .toSorted((left, right) => left.first - right.first)
    .every((range, index, sorted) => index === 0 || sorted[index - 1].last < range.first);
}

/** Parses a list such as `+982191000000-+982191000099, +982188776655`. */
export const numberPoolSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(numberRangeSchema))
  // A number listed twice would be assigned to two accounts.
  .refine(areRangesDisjoint, 'Expected each number to be listed once');

export function getPoolNumber(pool: NumberRange[], poolIndex: number): string | null {
  let offset = poolIndex;
  for (const { first, last } of pool) {
    if (first + offset <= last) return `+${first + offset}`;
    offset -= last - first + 1;
  }
  return null;
}
