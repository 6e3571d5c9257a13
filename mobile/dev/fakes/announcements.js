import { AccessibilityInfo } from "react-native";

// react-native-web lacks this method.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
