import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConcealedContext } from './Concealable.tsx';

/** Has a screen reader say the text when it appears or changes. iOS has no live regions. */
export const useAnnouncement = (text: string | undefined): void => {
  const concealed = useContext(ConcealedContext);
  useEffect(() => {
    if (text && !concealed) AccessibilityInfo.announceForAccessibility(text);
  }, [text, concealed]);
};
