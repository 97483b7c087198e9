import { skipToken, useQuery } from '@tanstack/react-query';

import { useDraft } from '@/contexts/draft-context';
import { useSession } from '@/contexts/session-context';
import { findPage, findPageSource } from '@/domain/draft/draft';
import { findBasePage } from '@/domain/draft/render-keys';

import { useFileUri } from './use-file-uri';

/** Resolves the id of one of the draft's files to a local URI; null while it loads. */
export function useDraftFileUri(fileId: string | null): string | null {
  const { draftFiles } = useSession();
  const { data } = useQuery({
    queryKey: ['draft-file-uri', fileId],
    queryFn: fileId === null ? skipToken : () => draftFiles.getFileUri(fileId),
    staleTime: Infinity,
    networkMode: 'always',
  });
  return data ?? null;
}

export interface BasePageImage {
  uri: string;
  /** True for a photo's local preview, to which the page's `rotation` is not applied. */
  isLocalPreview: boolean;
}

/** A page without its edit: the server's page, or else a photo's local preview. */
export function useBasePageImage(pageId: string): BasePageImage | null {
  const draft = useDraft();
  const page = findPage(draft, pageId);
  const source = findPageSource(draft, pageId);
  const { data: pageUri } = useFileUri((page && findBasePage(draft, page)?.imageUrl) ?? null);
  const previewUri = useDraftFileUri(source?.kind === 'photo' ? source.previewFileId : null);
  if (pageUri) return { uri: pageUri, isLocalPreview: false };
  return previewUri ? { uri: previewUri, isLocalPreview: true } : null;
}
