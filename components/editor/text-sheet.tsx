import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/contexts/locale-context';
import { MAX_ANNOTATION_TEXT_LENGTH } from '@/domain/limits';

interface TextSheetProps {
  /** Empty for a new text box. */
  initialText: string;
  /** Also called when the sheet is dismissed, so that typed text is never lost. */
  onDone(text: string): void;
}

export function TextSheet({ initialText, onDone }: TextSheetProps): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState(initialText);
  const submitText = (): void => onDone(text.trim());
  return (
    <Sheet
      isVisible
      title={t(initialText ? 'editor.editText' : 'editor.addText')}
      onClose={submitText}
      footer={<Button label={t('common.done')} onPress={submitText} />}
    >
      <Field
        autoFocus
        multiline
        isLabelHidden
        label={t('editor.tools.text')}
        maxLength={MAX_ANNOTATION_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
