import { Platform } from 'react-native';

interface SpaceKeyProps {
  onKeyDown?(event: { nativeEvent: { key: string }; preventDefault(): void }): void;
}

/** react-native-web activates only buttons with Space. Switches, radios and checkboxes need it too. */
export function createSpaceKeyProps(onActivate: () => void): SpaceKeyProps {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onActivate();
    },
  };
}
