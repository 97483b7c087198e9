import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';

import { Card } from './card';
import type { IconName } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

export interface MenuAction {
  title: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

/** A sheet of actions. Choosing one closes the sheet and runs it. */
export function ActionMenu({ isVisible, title, actions, onClose }: ActionMenuProps): ReactNode {
  const pendingAction = useRef<MenuAction | null>(null);

  function chooseAction(action: MenuAction): void {
    onClose();
    // iOS cannot present a sheet, picker or share panel while this one is still closing, and a
    // browser would take the focus back from it. Android has no `onDismiss`.
    if (Platform.OS === 'android') action.onPress();
    else pendingAction.current = action;
  }

  function runPendingAction(): void {
    pendingAction.current?.onPress();
    pendingAction.current = null;
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={runPendingAction}>
      <Card>
        {actions.map((action) => (
          <Row
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
