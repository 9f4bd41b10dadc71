import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Always false on a screen that is mounted but not focused. */
export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  const isFocused = useIsFocused();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible && isFocused;
}
