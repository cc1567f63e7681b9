// The view that gestures need at the root of a phone's app.
export { GestureHandlerRootView as default } from 'react-native-gesture-handler';
