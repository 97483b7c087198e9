import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { createSpaceKeyProps } from './space-key';

const ROLE_ICONS = {
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'disabled' | 'style'
> {
  role?: keyof typeof ROLE_ICONS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ role = 'radio', isChecked, ...rowProps }: ChoiceRowProps): ReactNode {
  const icon = ROLE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Row
      {...rowProps}
      {...createSpaceKeyProps(rowProps.onPress)}
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} color={isChecked ? 'moss' : 'outline'} />}
    />
  );
}
