import { TextInput } from 'react-native';

const SWIPE_PIXELS = 10;

// The bottom sheet's input asks for this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone cancels a press once a swipe begins, but a browser clicks at the end of a mouse drag.
let pressedAtX = 0;
addEventListener('pointerdown', event => (pressedAtX = event.clientX), { capture: true });
addEventListener(
  'click',
  event => {
    const wasSwipe = event.detail > 0 && Math.abs(event.clientX - pressedAtX) > SWIPE_PIXELS;
    if (wasSwipe) event.stopPropagation();
  },
  { capture: true },
);
