import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useLocale } from '@/contexts/locale-context';
import { type Stroke, createSignatureDrawing } from '@/domain/editor/strokes';
import type { SignatureDrawing } from '@/domain/models/signature';
import { useSaveSignature } from '@/hooks/use-saved-signatures';

import { PEN_WIDTH, SignatureCanvas } from './signature-canvas';

export interface ChosenSignature {
  /** Absent when the signature is not saved to the account. */
  id?: string;
  drawing: SignatureDrawing;
}

interface SignaturePadProps extends PropsWithChildren {
  submitLabel: string;
  /** Saves the signature to the account before `onDone`. */
  shouldSave: boolean;
  onDone(signature: ChosenSignature): void;
}

/** The content of a sheet. `children` are shown above the submit button. */
export function SignaturePad({
  submitLabel,
  shouldSave,
  onDone,
  children,
}: SignaturePadProps): ReactNode {
  const { t } = useLocale();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const saveSignature = useSaveSignature();
  const isEmpty = strokes.length === 0;

  function submitSignature(): void {
    const drawing = createSignatureDrawing(strokes, PEN_WIDTH);
    if (shouldSave) saveSignature.mutate(drawing, { onSuccess: (signature) => onDone(signature) });
    else onDone({ drawing });
  }

  return (
    <>
      <View>
        <SignatureCanvas strokes={strokes} setStrokes={setStrokes} />
        <View style={styles.actions}>
          <Button
            variant="plain"
            size="compact"
            icon="undo"
            label={t('common.undo')}
            isDisabled={isEmpty}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <Button
            variant="plain"
            size="compact"
            icon="delete-outline"
            label={t('common.clear')}
            isDisabled={isEmpty}
            onPress={() => setStrokes([])}
          />
        </View>
      </View>
      {children}
      {saveSignature.isError && <Banner variant="error" message={t('editor.saveFailed')} />}
      <Button
        size="large"
        label={submitLabel}
        isDisabled={isEmpty}
        isBusy={saveSignature.isPending}
        onPress={submitSignature}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
