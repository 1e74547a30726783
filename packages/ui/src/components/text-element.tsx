export { Text as TextElement } from "react-native";
