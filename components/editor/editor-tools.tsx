import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { Toolbar } from '@/components/ui/toolbar';
import { useLocale } from '@/contexts/locale-context';

export type EditorTool = 'text' | 'date' | 'tick' | 'signature';

const TOOLS: { tool: EditorTool; icon: IconName }[] = [
  { tool: 'text', icon: 'text-fields' },
  { tool: 'date', icon: 'event' },
  { tool: 'tick', icon: 'check' },
  { tool: 'signature', icon: 'draw' },
];

interface EditorToolsProps {
  onSelect(tool: EditorTool): void;
}

export function EditorTools({ onSelect }: EditorToolsProps): ReactNode {
  const { t } = useLocale();
  const actions = TOOLS.map(({ tool, icon }) => ({
    icon,
    label: t(`editor.tools.${tool}`),
    onPress: () => onSelect(tool),
  }));
  return <Toolbar actions={actions} />;
}
