import "@expo/metro-runtime";
import { Root } from "@lidlift/mobile/root";
import { registerRootComponent } from "expo";

registerRootComponent(() => <Root />);
