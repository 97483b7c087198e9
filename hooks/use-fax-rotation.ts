import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import { addRotations } from '@/domain/draft/page-changes';
import type { Rotation } from '@/domain/models/primitives';
import { readFaxRotation, writeFaxRotation } from '@/services/archive/fax-rotation';
import { ignoreError } from '@/utils/ignore-error';

interface FaxRotation {
  rotation: Rotation;
  rotateClockwise(): void;
}

/** How this device turns a fax's pages, so that one that came upside down stays upright. */
export function useFaxRotation(faxId: string): FaxRotation {
  const { values, queryClient } = useSession();
  const queryKey = ['fax-rotation', faxId];
  const { data: rotation = 0 } = useQuery({
    queryKey,
    queryFn: () => readFaxRotation(values, faxId),
    staleTime: Infinity,
    networkMode: 'always',
  });

  function rotateClockwise(): void {
    const nextRotation = addRotations(rotation, 90);
    queryClient.setQueryData(queryKey, nextRotation);
    writeFaxRotation(values, faxId, nextRotation).catch(ignoreError);
  }

  return { rotation, rotateClockwise };
}
