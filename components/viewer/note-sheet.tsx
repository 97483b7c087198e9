import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useArchive } from '@/contexts/archive-context';
import { useLocale } from '@/contexts/locale-context';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Entry } from '@/domain/models/entry';

/** `maxLength` can cut an emoji in half, and Firestore cannot store the remainder. */
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

interface NoteSheetProps {
  entry: Entry;
  isVisible: boolean;
  onClose(): void;
}

/** Edits a fax's note. Every way of closing the sheet saves, so typed text is never lost. */
export function NoteSheet({ entry, isVisible, onClose }: NoteSheetProps): ReactNode {
  const { t } = useLocale();
  const archive = useArchive();
  const [typedNote, setTypedNote] = useState<string | null>(null);

  function saveAndClose(): void {
    const note = typedNote?.replace(TRAILING_HIGH_SURROGATE, '').trim() ?? entry.note;
    if (note !== entry.note) archive.editEntry(entry.id, { note });
    setTypedNote(null);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('viewer.note.title')}
      onClose={saveAndClose}
      footer={<Button size="large" label={t('common.done')} onPress={saveAndClose} />}
    >
      <Field
        multiline
        autoFocus
        isLabelHidden
        label={t('viewer.note.title')}
        placeholder={t('viewer.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={typedNote ?? entry.note}
        onChangeText={setTypedNote}
      />
    </Sheet>
  );
}
