import { type UseMutationResult, type UseQueryResult, useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import { MINUTE_MS } from '@/domain/limits';
import type { Signature, SignatureDrawing } from '@/domain/models/signature';
import {
  addPendingSignature,
  deleteSignature,
  signatureListSchema,
  syncSignatures,
} from '@/services/editor/saved-signatures';
import type { Session } from '@/services/session';

import { type StoredQuery, setStoredQueryData, useStoredQuery } from './use-stored-query';

const signaturesQuery: StoredQuery<Signature[]> = {
  key: 'signatures',
  schema: signatureListSchema,
  staleTime: MINUTE_MS,
  fetchValue: syncSignatures,
};

function updateSignatureList(
  session: Session,
  update: (signatures: Signature[]) => Signature[],
): void {
  const queryKey = [signaturesQuery.key];
  const signatures = session.queryClient.getQueryData<Signature[]>(queryKey) ?? [];
  setStoredQueryData(session, signaturesQuery, update(signatures));
  // Offline, the refetch is paused, and uploads the pending signatures on reconnecting.
  void session.queryClient.invalidateQueries({ queryKey });
}

export function useSavedSignatures(): UseQueryResult<Signature[]> {
  return useStoredQuery(signaturesQuery);
}

export function useSaveSignature(): UseMutationResult<Signature, Error, SignatureDrawing> {
  const session = useSession();
  return useMutation({
    mutationFn: (drawing: SignatureDrawing) => addPendingSignature(session, drawing),
    onSuccess: (signature) =>
      updateSignatureList(session, (signatures) => [signature, ...signatures]),
  });
}

export function useDeleteSignature(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    mutationFn: (signatureId: string) => deleteSignature(session, signatureId),
    onSuccess: (_, signatureId) =>
      updateSignatureList(session, (signatures) =>
        signatures.filter(({ id }) => id !== signatureId),
      ),
  });
}
