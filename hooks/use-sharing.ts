import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import type { Fax, ReceivedFax } from '@/domain/models/fax';
import { getFaxFileName, shareApiFile, shareFaxPdf } from '@/services/sharing/share-fax';

import { showErrorToast } from './use-toast-store';

interface Sharing {
  sharePdf(fax: Fax): void;
  /** Shares the TIFF exactly as the carrier delivered it. */
  shareOriginal(fax: ReceivedFax): void;
  /** Always downloads the file. `fileName` must match `[\w.-]+` and end in `.pdf` or `.tif`. */
  shareApiFile(apiPath: string, fileName: string): void;
  isSharing: boolean;
}

/** Opens the share panel on a phone, and downloads in a browser. A failure is shown as a toast. */
export function useSharing(): Sharing {
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: (share: () => Promise<void>) => share(),
    onError: showErrorToast,
  });
  return {
    sharePdf: (fax) => mutate(() => shareFaxPdf(session, fax)),
    shareOriginal: ({ originalUrl, entry }) =>
      mutate(() => shareApiFile(session, originalUrl, getFaxFileName(entry, 'tif'))),
    shareApiFile: (apiPath, fileName) => mutate(() => shareApiFile(session, apiPath, fileName)),
    isSharing: isPending,
  };
}
