import { useEffect } from 'react';
import { Platform } from 'react-native';

/** On the web, maps Ctrl+Z to undo, and Ctrl+Shift+Z and Ctrl+Y to redo. Cmd works as Ctrl. */
export function useUndoShortcuts(
  isEnabled: boolean,
  dispatch: (action: { type: 'undo' } | { type: 'redo' }) => void,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;

    function handleKeyDown(event: KeyboardEvent): void {
      // A Persian layout has no Latin letters, so there the key's position decides.
      const code = /^[a-z]$/i.test(event.key) ? `Key${event.key.toUpperCase()}` : event.code;
      if (!(event.ctrlKey || event.metaKey) || (code !== 'KeyZ' && code !== 'KeyY')) return;
      event.preventDefault();
      dispatch({ type: code === 'KeyY' || event.shiftKey ? 'redo' : 'undo' });
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isEnabled, dispatch]);
}
