import "@expo/metro-runtime";
import { Root } from "@lidlift/mobile/root";
import { registerRootComponent } from "expo";
import { localBilling } from "./local-billing";
import { Till } from "./till";

registerRootComponent(() => (
	<>
		<Root billing={localBilling} />
		<Till />
	</>
));
