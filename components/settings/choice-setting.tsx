import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

interface ChoiceSettingProps<Value extends string> {
  icon: IconName;
  title: string;
  value: Value;
  options: readonly Value[];
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

/** A row that shows the current choice, and opens the list of options. */
export function ChoiceSetting<Value extends string>({
  icon,
  title,
  value,
  options,
  getLabel,
  onChange,
}: ChoiceSettingProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Row icon={icon} title={title} detail={getLabel(value)} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Card role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ChoiceRow
              key={option}
              title={getLabel(option)}
              isChecked={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
