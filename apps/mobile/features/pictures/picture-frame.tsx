import type { ReactNode } from "react";
import { View } from "react-native";
import { PictureText } from "./picture-text";

interface PictureFrameProps {
	/** The small line at the top, such as a date. */
	label: string;
	/** The main number, in large type. */
	figure?: string;
	/** Follows `figure`, as in "plays of 48 games". */
	caption?: string;
	/** Up to three numbers at the bottom. */
	totals?: readonly { label: string; value: string }[];
	children: ReactNode;
}

export const PICTURE_PADDING = 20;

export function PictureFrame({
	label,
	figure,
	caption,
	totals,
	children,
}: PictureFrameProps): ReactNode {
	return (
		<View className="gap-4 bg-primary" style={{ padding: PICTURE_PADDING }}>
			<View className="flex-row items-center gap-3">
				<PictureText variant="label" numberOfLines={2} className="flex-1">
					{label}
				</PictureText>
				<PictureText variant="strong">Lidlift</PictureText>
			</View>
			{figure !== undefined && (
				<View>
					<PictureText
						variant="figure"
						className="text-[72px] leading-[80px] tracking-[-3px]"
					>
						{figure}
					</PictureText>
					<PictureText
						variant="heading"
						numberOfLines={3}
						className="text-[18px] leading-[24px]"
					>
						{caption}
					</PictureText>
				</View>
			)}
			{children}
			{totals && (
				<View className="flex-row gap-2">
					{totals.map((total) => (
						<View key={total.label} className="flex-1">
							<PictureText variant="figure">{total.value}</PictureText>
							<PictureText variant="label" numberOfLines={2}>
								{total.label}
							</PictureText>
						</View>
					))}
				</View>
			)}
		</View>
	);
}
