import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export function isWriteConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes((error as { code?: unknown }).code);
}

/**
 * Returns false when a concurrent write broke one of the preconditions of `write`. Competing
 * transactions wait seconds for each other's read locks; competing conditional writes do not.
 */
export async function tryConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (isWriteConflict(error)) return false;
    throw error;
  }
}
