import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/contexts/locale-context';

import { SignatureList } from './signature-list';
import { SignaturePad } from './signature-pad';

/** Lists, adds and deletes the account's signatures. */
export function SavedSignatures(): ReactNode {
  const { t } = useLocale();
  const [isPadVisible, setIsPadVisible] = useState(false);
  const closePad = (): void => setIsPadVisible(false);
  return (
    <>
      <SignatureList onAdd={() => setIsPadVisible(true)} />
      <Sheet isVisible={isPadVisible} title={t('editor.signatures.add')} onClose={closePad}>
        <SignaturePad shouldSave submitLabel={t('editor.signatures.save')} onDone={closePad} />
      </Sheet>
    </>
  );
}
