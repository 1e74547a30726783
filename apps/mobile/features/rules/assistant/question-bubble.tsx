import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@lidlift/ui/text";

export function QuestionBubble({
	question,
	level,
}: {
	question: string;
	level?: 2 | 3;
}): ReactNode {
	return (
		<View className="max-w-[88%] self-end bg-raised px-3 py-2.5">
			<Text level={level}>{question}</Text>
		</View>
	);
}
