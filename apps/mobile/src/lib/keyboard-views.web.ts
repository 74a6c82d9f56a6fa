// A browser resizes its own viewport for the keyboard.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";
