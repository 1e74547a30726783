import type { ReactNode } from "react";
import { View } from "react-native";
import { addToDay, describeDay } from "@lidlift/core/days";
import { startTimer, stopTimer } from "@lidlift/forms/play/timer-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { DateField } from "@lidlift/ui/date-field";
import { FieldError } from "@lidlift/ui/field-error";
import { IconButton } from "@lidlift/ui/icon-button";
import { Input } from "@lidlift/ui/input";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { RunningTimer } from "./running-timer";

interface WhenFieldsProps {
	form: PlayForm;
	onFocus: () => void;
}

export function WhenFields({ form, onFocus }: WhenFieldsProps): ReactNode {
	const today = useToday();
	const { values, problems, change } = form;
	const isRecent =
		values.playedOn === today || values.playedOn === addToDay(today, -1, "day");
	return (
		<View className="gap-1.5">
			<View className="flex-row gap-2">
				<DateField
					label="Date"
					value={values.playedOn}
					max={today}
					// The long form of any other date is truncated on a narrow phone.
					text={isRecent ? describeDay(values.playedOn, today) : undefined}
					onChange={(playedOn) => change({ playedOn })}
					className="flex-1"
				/>
				<View
					className={cn(
						"w-[46%] flex-row items-center border",
						problems.duration ? "border-danger" : "border-line",
					)}
				>
					{values.timerStartedAt === null ? (
						<>
							<Input
								aria-label="Duration in minutes"
								aria-invalid={Boolean(problems.duration)}
								placeholder="Minutes"
								inputMode="numeric"
								// Adds a Done button to the iOS number pad, which has no return key.
								enterKeyHint="done"
								autoComplete="off"
								value={values.duration}
								onChangeText={(duration) => change({ duration })}
								onFocus={onFocus}
								className={cn(
									"flex-1",
									values.duration ? "px-1.5 text-right font-mono" : "px-3",
								)}
							/>
							{values.duration !== "" && (
								<Text className="pr-4 font-mono">min</Text>
							)}
							<IconButton
								icon="timer-play-outline"
								label="Start timer"
								tone="accent"
								onPress={() => change(startTimer(Date.now()))}
								className="border-l border-line"
							/>
						</>
					) : (
						<RunningTimer
							startedAt={values.timerStartedAt}
							onStop={() => change(stopTimer(Date.now()))}
						/>
					)}
				</View>
			</View>
			<FieldError message={problems.playedOn ?? problems.duration} />
		</View>
	);
}
