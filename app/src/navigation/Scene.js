// A phone's own stack and tabs take care of a covered screen.

// From iOS 26 a swipe anywhere goes back, which would take the swipe to the previous photo.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function Scene({ children }) {
  return children;
}
