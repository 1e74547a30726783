import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import type { Tone } from "../lib/colors";
import { Icon, type IconName } from "./icon";
import { Labelled } from "./labelled";
import { Touchable, type TouchableProps } from "./touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
	title: string;
	subtitle?: ReactNode;
	icon?: IconName;
	tone?: Tone;
	leading?: ReactNode;
	/** Inside the tappable part. A link ends in a chevron unless this is given. */
	trailing?: ReactNode;
	/** Buttons of their own, beside the tappable part. */
	actions?: ReactNode;
}

const BODY = "min-h-14 flex-1 flex-row items-center gap-3 py-2";

export function ListRow({
	title,
	subtitle,
	icon,
	tone,
	leading,
	trailing,
	actions,
	className,
	...press
}: ListRowProps): ReactNode {
	const content = (
		<>
			{icon ? <Icon name={icon} size={22} tone={tone ?? "muted"} /> : leading}
			<Labelled label={title} hint={subtitle} tone={tone} />
			{trailing ??
				(press.href ? <Icon name="chevron-right" tone="muted" /> : null)}
		</>
	);
	return (
		<View
			className={cn(
				"flex-row items-center gap-2 border-b border-line",
				className,
			)}
		>
			{press.href || press.onPress ? (
				<Touchable className={cn(BODY, "web:hover:opacity-80")} {...press}>
					{content}
				</Touchable>
			) : (
				<View className={BODY}>{content}</View>
			)}
			{actions}
		</View>
	);
}
