import type { ReactNode } from "react";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { useScheme } from "@lidlift/ui/lib/theme";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

const LABEL = "Sign in with Apple";

/** Apple's guidelines fix the title, and allow only a black or a white button. */
export function AppleButton({
	busy,
	onPress,
}: {
	busy: boolean;
	onPress: () => void;
}): ReactNode {
	const isDark = useScheme() === "dark";
	const tone = isDark ? "background" : "white";
	return (
		<Touchable
			aria-label={LABEL}
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			className={cn(
				"min-h-[46px] flex-row items-center justify-center gap-2 px-4 py-2 web:hover:opacity-90",
				isDark ? "bg-white" : "bg-[#000000]",
			)}
		>
			{busy ? <Spinner tone={tone} /> : <Icon name="apple" tone={tone} />}
			<Text tone={tone} className="shrink text-center font-semibold">
				{LABEL}
			</Text>
		</Touchable>
	);
}
