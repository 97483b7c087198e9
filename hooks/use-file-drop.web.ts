import { useEffect, useState } from 'react';

import { useIsFocused } from 'expo-router';

import type { PickedFile } from '@/services/drafts/attachments';

import type { UseFileDrop } from './use-file-drop';

function listPickedFiles({ files }: DataTransfer): PickedFile[] {
  return Array.from(files, (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    size: file.size,
  }));
}

export const useFileDrop: UseFileDrop = (onFiles) => {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isFocused) return;

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    }

    function handleDragLeave(event: DragEvent): void {
      const hasLeftWindow = event.relatedTarget === null;
      if (hasLeftWindow) setIsDragging(false);
    }

    function handleDrop(event: DragEvent): void {
      setIsDragging(false);
      if (!event.dataTransfer?.files.length) return;
      event.preventDefault();
      onFiles(listPickedFiles(event.dataTransfer));
    }

    function handlePaste(event: ClipboardEvent): void {
      const { clipboardData, target } = event;
      if (!clipboardData?.files.length) return;
      // Cells copied from a spreadsheet come with a picture of themselves.
      if (target instanceof HTMLInputElement && clipboardData.types.includes('text/plain')) return;
      event.preventDefault();
      onFiles(listPickedFiles(clipboardData));
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('dragleave', handleDragLeave, options);
    window.addEventListener('drop', handleDrop, options);
    window.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  }, [isFocused, onFiles]);

  return isDragging;
};
