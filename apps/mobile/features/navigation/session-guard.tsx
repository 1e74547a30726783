import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "@lidlift/ui/lib/store";
import { SessionContext } from "@/lib/session";
import { sessionState, type SessionState } from "@/lib/session/session-state";
import { useCurrentHref } from "./use-current-href";

type Stage = SessionState["stage"];

const stagePaths = { signedOut: "/sign-in", needsProfile: "/welcome" };

/** A path of this app: "//host" and "/\host" would lead a browser elsewhere. */
const OWN_PATH = /^\/\w/;

/** Redirects to the screen of stage `to`, passing the user's destination along as `?next=`. */
function StageRedirect({
	from,
	to,
	shouldReturn,
}: {
	from: Stage;
	to: Stage;
	/** Whether the current URL becomes the destination when `from` is "signedIn". */
	shouldReturn: boolean;
}): ReactNode {
	const [currentHref] = useState(useCurrentHref());
	const { next } = useLocalSearchParams();
	const requested = from === "signedIn" ? shouldReturn && currentHref : next;
	const destination =
		typeof requested === "string" && OWN_PATH.test(requested)
			? requested
			: undefined;
	if (to === "signedIn") return <Redirect href={destination ?? "/"} />;
	const query = destination ? `?next=${encodeURIComponent(destination)}` : "";
	return <Redirect href={stagePaths[to] + query} />;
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
	const [hasShownChildren, setHasShownChildren] = useState(false);
	if (!state) return null;
	if (state.stage === stage) {
		if (!hasShownChildren) setHasShownChildren(true);
		return (
			<SessionContext value={state.stage === "signedIn" ? state : null}>
				{children}
			</SessionContext>
		);
	}
	const hasSignedOutHere =
		hasShownChildren &&
		state.stage === "signedOut" &&
		state.reason !== "expired";
	return (
		<StageRedirect
			from={stage}
			to={state.stage}
			shouldReturn={!hasSignedOutHere}
		/>
	);
}
