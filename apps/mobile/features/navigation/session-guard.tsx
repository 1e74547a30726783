import { useStore } from "@lidlift/ui/lib/store";
import {
	Redirect,
	useLocalSearchParams,
	useUnstableGlobalHref,
} from "expo-router";
import { useState, type ReactNode } from "react";
import { SessionContext } from "@/lib/session";
import { sessionState, type SessionState } from "@/lib/session/session-state";

type Stage = SessionState["stage"];

const doors = { signedOut: "/sign-in", needsProfile: "/welcome" };

/** A path of this app: "//host" and "/\host" would lead a browser elsewhere. */
const OWN_PATH = /^\/\w/;

/** Sends the person to their stage's screen, carrying along where they meant to go. */
function Onward({
	from,
	to,
	keepPlace,
}: {
	from: Stage;
	to: Stage;
	keepPlace: boolean;
}): ReactNode {
	const [here] = useState(useUnstableGlobalHref());
	const { next } = useLocalSearchParams();
	const wanted = from === "signedIn" ? keepPlace && here : next;
	const goal =
		typeof wanted === "string" && OWN_PATH.test(wanted) ? wanted : undefined;
	if (to === "signedIn") return <Redirect href={goal ?? "/"} />;
	return (
		<Redirect
			href={goal ? `${doors[to]}?next=${encodeURIComponent(goal)}` : doors[to]}
		/>
	);
}

/** Shows its children only at one stage of signing in. */
export function SessionGuard({
	stage,
	children,
}: {
	stage: Stage;
	children: ReactNode;
}): ReactNode {
	const state = useStore(sessionState);
	const [stageOnArrival] = useState(state?.stage);
	if (!state) return null;
	if (state.stage === stage) {
		return (
			<SessionContext value={state.stage === "signedIn" ? state : null}>
				{children}
			</SessionContext>
		);
	}
	const justLeft =
		stageOnArrival === stage &&
		state.stage === "signedOut" &&
		state.reason !== "expired";
	return <Onward from={stage} to={state.stage} keepPlace={!justLeft} />;
}
