import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import { sizes } from '../theme.ts';

/**
 * A tall sheet shrinks to fit above the keyboard, with its content then `top` points down the
 * screen. Android scrolls the focused field back into view by itself, and iOS does not.
 */
export const useFocusedFieldInView = (
  top: number,
): RefObject<BottomSheetScrollViewMethods | null> => {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const scroller = scrollView.current?.getScrollResponder();
      if (field)
        scroller?.scrollResponderScrollNativeHandleToKeyboard(field, top + sizes.control, true);
    });
    return () => subscription.remove();
  }, [top]);

  return scrollView;
};
