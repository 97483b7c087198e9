import { ApiError } from '../api/errors';
import { type Draft, type Refusal, refusalReasonSchema } from './draft';
import { removeSource } from './page-changes';

export type RefusalCause = Pick<Refusal, 'reason' | 'details'>;

/** Returns null when `error` is not a fault of the file, such as a lost connection. */
export function findRefusalCause(error: unknown): RefusalCause | null {
  if (!(error instanceof ApiError)) return null;
  const { data: reason } = refusalReasonSchema.safeParse(error.code);
  return reason ? { reason, details: error.details } : null;
}

/** Records why a file was refused and removes its pages. The rest of the draft is unchanged. */
export function refuseFile(
  draft: Draft,
  { id, fileName }: Pick<Refusal, 'id' | 'fileName'>,
  cause: RefusalCause,
): Draft {
  return { ...removeSource(draft, id), refusals: [...draft.refusals, { id, fileName, ...cause }] };
}

export function dismissRefusal(draft: Draft, refusalId: string): Draft {
  return { ...draft, refusals: draft.refusals.filter(({ id }) => id !== refusalId) };
}
