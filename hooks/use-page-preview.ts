import {
  type QueryClient,
  type UseQueryResult,
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { MINUTE_MS, SECOND_MS } from '@/domain/limits';
import type { PhotoAdjustment } from '@/domain/models/page-source';
import type { GreyImage } from '@/imaging/image';
import {
  type PhotoOutline,
  findPhotoOutline,
  finishPage,
  loadWorkingCopy,
  straightenPage,
} from '@/services/scanner/page-preview';
import { photoCodec } from '@/services/scanner/photo-codec';

/** Each stage is cached, so that a new filter does not warp again, but briefly: it holds pixels. */
const STAGE_OPTIONS = {
  staleTime: Infinity,
  gcTime: 20 * SECOND_MS,
  networkMode: 'always',
  structuralSharing: false,
} as const;

const DEBOUNCE_MS = 120;

export interface PagePreview {
  page: GreyImage;
  uri: string;
  isBlurred: boolean;
}

export function usePhotoOutline(photoUri: string | null): UseQueryResult<PhotoOutline> {
  return useQuery({
    ...STAGE_OPTIONS,
    queryKey: ['photo-outline', photoUri],
    queryFn: photoUri === null ? skipToken : () => findPhotoOutline(photoUri),
  });
}

/** Renders the page that `adjustment` makes of the photo, reusing the cached stages. */
export async function renderPagePreview(
  queryClient: QueryClient,
  photoUri: string,
  adjustment: PhotoAdjustment,
): Promise<PagePreview> {
  const photo = await queryClient.fetchQuery({
    ...STAGE_OPTIONS,
    queryKey: ['photo-working-copy', photoUri],
    queryFn: () => loadWorkingCopy(photoUri),
    gcTime: 2 * MINUTE_MS,
  });
  const straightPage = await queryClient.fetchQuery({
    ...STAGE_OPTIONS,
    queryKey: ['straight-page', photoUri, adjustment.corners],
    queryFn: () => straightenPage(photo, adjustment.corners),
  });
  const page = await finishPage(straightPage, adjustment);
  const uri = `data:image/png;base64,${fromByteArray(await photoCodec.encodePng(page))}`;
  return { page, uri, isBlurred: straightPage.isBlurred };
}

/** Keeps the previous preview on screen while the next one is rendered. */
export function usePagePreview(
  photoUri: string,
  adjustment: PhotoAdjustment,
  isEnabled: boolean,
): UseQueryResult<PagePreview> {
  const queryClient = useQueryClient();
  return useQuery({
    ...STAGE_OPTIONS,
    queryKey: ['page-preview', photoUri, adjustment],
    async queryFn({ signal }) {
      // A newer adjustment aborts this query, so a held arrow key renders only its last position.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      if (signal.aborted) throw new Error('A newer adjustment replaced this preview');
      return renderPagePreview(queryClient, photoUri, adjustment);
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
