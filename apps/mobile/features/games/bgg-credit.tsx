import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

/** The credit that BoardGameGeek's terms ask for. An operator adds their logo here: see docs/deployment.md. */
export function BggCredit(): ReactNode {
	return (
		<Touchable
			href="https://boardgamegeek.com"
			follow={(url) => void Linking.openURL(url)}
			aria-label="Powered by BGG: open BoardGameGeek"
			className="min-h-11 flex-row items-center gap-1.5 self-center px-3"
		>
			<Text variant="muted">Powered by BGG</Text>
			<Icon name="open-in-new" tone="muted" size={14} />
		</Touchable>
	);
}
