import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLocale } from '@/contexts/locale-context';
import { MAX_SIGNATURE_COUNT } from '@/domain/models/signature';
import { useSavedSignatures } from '@/hooks/use-saved-signatures';

import { SignatureList } from './signature-list';
import { type ChosenSignature, SignaturePad } from './signature-pad';

interface SignaturePickerProps {
  onPick(signature: ChosenSignature): void;
}

/** The content of a sheet: the saved signatures, or the pad at once when there are none. */
export function SignaturePicker({ onPick }: SignaturePickerProps): ReactNode {
  const { t } = useLocale();
  const savedCount = useSavedSignatures().data?.length;
  const [isDrawing, setIsDrawing] = useState(false);
  const [isReusable, setIsReusable] = useState(true);
  const isFull = (savedCount ?? 0) >= MAX_SIGNATURE_COUNT;
  const shouldSave = isReusable && !isFull;

  // Kept in state, so that a list that arrives later cannot replace a drawing in progress.
  if (savedCount === 0 && !isDrawing) setIsDrawing(true);

  if (!isDrawing) return <SignatureList onSelect={onPick} onAdd={() => setIsDrawing(true)} />;
  return (
    <SignaturePad
      submitLabel={t('editor.signatures.place')}
      shouldSave={shouldSave}
      onDone={onPick}
    >
      <Card>
        <SwitchRow
          icon="bookmark-border"
          title={t('editor.signatures.reusable')}
          detail={t(isFull ? 'errors.too_many_signatures' : 'editor.signatures.reusableDetail')}
          disabled={isFull}
          value={shouldSave}
          onValueChange={setIsReusable}
        />
      </Card>
    </SignaturePad>
  );
}
