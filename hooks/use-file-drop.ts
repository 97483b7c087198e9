import type { PickedFile } from '@/services/drafts/attachments';

/** Calls `onFiles` for files dropped or pasted. Returns true while files are dragged over the app. */
export type UseFileDrop = (onFiles: (files: PickedFile[]) => void) => boolean;

/** React Native delivers no drop or paste of files, so a phone uses the picker alone. */
export const useFileDrop: UseFileDrop = () => false;
