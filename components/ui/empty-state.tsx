import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size="large" />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondInk" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xl,
  },
  texts: { maxWidth: 340, gap: SPACE.xs },
});
