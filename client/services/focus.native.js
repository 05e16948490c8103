import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

/** Gives a layer the screen reader, the keyboard and Back. Returns the way to give them up. */
export function takeFocus(view, onDismiss) {
  Keyboard.dismiss();
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });
  return () => back.remove();
}

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
