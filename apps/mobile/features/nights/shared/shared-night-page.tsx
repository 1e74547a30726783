import { useQuery, useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { use, useRef, useState, type ReactNode } from "react";
import { Keyboard, type TextInput } from "react-native";
import { z } from "zod";
import { id } from "@lidlift/core/field-schemas";
import { nightRoutes } from "@lidlift/core/nights/routes";
import {
	MAX_REPLY_NAME_LENGTH,
	replyName,
	type Night,
	type ReplyChange,
} from "@lidlift/core/nights/schemas";
import { showToast } from "@lidlift/ui/lib/toast";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { TextButton } from "@lidlift/ui/text-button";
import { TextField } from "@lidlift/ui/text-field";
import { PublicScreen, useSignInHref } from "@/features/links/public-screen";
import { getSharedContentQuery } from "@/features/links/shared-content-query";
import { api } from "@/lib/api";
import { newId } from "@/lib/library/new-id";
import { SessionContext } from "@/lib/session";
import { readStoredJson, writeStoredJson } from "@/lib/stored-json";
import { AnswerField } from "../answer-field";
import { Attendance } from "../attendance";
import { NightHeading } from "../night-heading";
import { REFETCH_INTERVAL_MS } from "../night-queries";
import { Shortlist } from "../shortlist";
import { useReply } from "../use-reply";

const replyIdentity = z.object({
	replyKey: id,
	attendeeId: id.nullable(),
	name: z.string(),
});
type ReplyIdentity = z.infer<typeof replyIdentity>;

/** What lets this device change its reply later. It is stored by night, so it outlives a renewed link. Undefined while loading. */
function useReplyIdentity(
	nightId: string,
): [ReplyIdentity | undefined, (identity: ReplyIdentity) => void] {
	const queryClient = useQueryClient();
	const storageKey = `night-reply:${nightId}`;
	const { data } = useQuery({
		queryKey: [storageKey],
		queryFn: async () =>
			(await readStoredJson(storageKey, replyIdentity)) ?? {
				replyKey: newId(),
				attendeeId: null,
				name: "",
			},
	});

	function saveIdentity(identity: ReplyIdentity) {
		queryClient.setQueryData([storageKey], identity);
		writeStoredJson(storageKey, identity);
	}

	return [data, saveIdentity];
}

interface SharedNightPageProps {
	token: string;
	night: Night;
}

interface VisitorNightProps extends SharedNightPageProps {
	identity: ReplyIdentity;
	saveIdentity: (identity: ReplyIdentity) => void;
}

function VisitorNight({
	token,
	night: sharedNight,
	identity,
	saveIdentity,
}: VisitorNightProps): ReactNode {
	const queryClient = useQueryClient();
	const isSignedIn = use(SessionContext) !== null;
	const signInHref = useSignInHref();
	const nameRef = useRef<TextInput>(null);
	const [name, setName] = useState(identity.name);
	const [nameError, setNameError] = useState<string>();
	const viewerAttendeeId =
		sharedNight.attendees.find(({ id }) => id === identity.attendeeId)?.id ??
		null;

	const { night, answer, sendChange } = useReply(
		{ ...sharedNight, viewerAttendeeId },
		async (change) => {
			// Stored first, so that a retry after a lost response finds the same reply.
			saveIdentity({ ...identity, name });
			const saved = await api.call(nightRoutes.replyThroughLink, {
				params: { token },
				body: {
					...change,
					replyKey: identity.replyKey,
					name: replyName.safeParse(name).data,
				},
			});
			const { queryKey } = getSharedContentQuery(token);
			await queryClient.cancelQueries({ queryKey });
			if (!isSignedIn)
				saveIdentity({ ...identity, name, attendeeId: saved.viewerAttendeeId });
			queryClient.setQueryData(queryKey, { ...saved, kind: "night" });
		},
	);

	function submitChange(change: ReplyChange) {
		const { error } = replyName.safeParse(name);
		if (error && !isSignedIn) {
			setNameError(error.issues[0]?.message);
			nameRef.current?.focus();
		} else if (answer ?? change.answer) {
			Keyboard.dismiss();
			sendChange(change);
		} else showToast("Say if you're coming first");
	}

	return (
		<>
			<NightHeading
				night={night}
				calendarPath={`/api/shared/${token}/calendar.ics`}
			/>
			{!night.isCancelled && !isSignedIn && (
				<TextField
					ref={nameRef}
					label="Your name"
					value={name}
					error={nameError}
					maxLength={MAX_REPLY_NAME_LENGTH}
					autoComplete="given-name"
					autoCapitalize="words"
					onChangeText={(text) => {
						setName(text);
						setNameError(undefined);
					}}
					onBlur={() => answer && name !== identity.name && sendChange({})}
				/>
			)}
			{!night.isCancelled && (
				<AnswerField
					night={night}
					answer={answer}
					onChange={(selected) => submitChange({ answer: selected })}
				/>
			)}
			<Attendance night={night} />
			<Shortlist
				night={night}
				canVote={!night.isCancelled && answer !== "no"}
				onVote={submitChange}
			/>
			{!isSignedIn && (
				<TextButton
					label="Have Lidlift? Sign in"
					href={signInHref}
					className="self-center"
				/>
			)}
		</>
	);
}

/** A night as its link shows it. A signed-in attendee is redirected to the night in the app. */
export function SharedNightPage({
	token,
	night: loadedNight,
}: SharedNightPageProps): ReactNode {
	const isSignedIn = use(SessionContext) !== null;
	const [identity, saveIdentity] = useReplyIdentity(loadedNight.id);
	// Polls for other people's replies.
	const { data: content } = useQuery({
		...getSharedContentQuery(token),
		refetchOnMount: false,
		refetchInterval: REFETCH_INTERVAL_MS,
	});
	// A saved reply changes `identity` one render before `loadedNight`, which then lacks the visitor's attendee.
	const night = content?.kind === "night" ? content : loadedNight;

	if (isSignedIn && night.viewerAttendeeId)
		return <Redirect href={`/nights/${night.id}`} />;
	return (
		<PublicScreen title={night.title} hasHeading scroll>
			{identity ? (
				<VisitorNight
					token={token}
					night={night}
					identity={identity}
					saveIdentity={saveIdentity}
				/>
			) : (
				<SkeletonRows />
			)}
		</PublicScreen>
	);
}
