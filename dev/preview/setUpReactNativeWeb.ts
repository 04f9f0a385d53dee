import './reactNativeWeb.css';

import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A phone cancels a press that turns into a swipe; a browser still fires click.
const MAX_PRESS_DISTANCE = 10;
let pressStart = { x: 0, y: 0 };

window.addEventListener(
  'pointerdown',
  ({ x, y }) => {
    pressStart = { x, y };
  },
  { capture: true },
);
window.addEventListener(
  'click',
  event => {
    const distance = Math.hypot(event.x - pressStart.x, event.y - pressStart.y);
    const isFromPointer = event.detail > 0;
    if (isFromPointer && distance > MAX_PRESS_DISTANCE) {
      event.stopPropagation();
    }
  },
  { capture: true },
);
