import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Root } from "@lidlift/mobile/root";
import { localBilling } from "./local-billing";
import { Till } from "./till";

registerRootComponent(() => (
	<>
		<Root billing={localBilling} />
		<Till />
	</>
));
