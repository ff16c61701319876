// A browser keeps the caret clear of the keyboard by itself, so the library's animated views would only cost time.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
export { Fragment as KeyboardProvider } from 'react';
