import { MINUTE_MS } from '@/domain/limits';

import type { PlatformSharing } from './platform-sharing.types';

export const platformSharing: PlatformSharing = {
  async shareFile(_session, { name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
    );
    link.download = name;
    link.click();
    // Safari reads the URL only after the user confirms the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
