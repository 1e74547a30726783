import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import {
	act,
	cleanupAsync,
	configure,
	render,
	screen,
} from "@testing-library/react-native";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import type { Billing } from "@lidlift/core/membership/billing";
import {
	createFakeServer,
	type FakeServer,
} from "@lidlift/test/fake-server/fake-server";
import { dismissToast } from "@lidlift/ui/lib/toast";
import { BillingContext } from "@/lib/billing";
import { queryClient } from "@/lib/query-client";
import { sessionState, setSession } from "@/lib/session/session-state";
import { tokenStore } from "@/lib/session/token-store";
import { startApp } from "@/lib/start-app";

interface Opening {
	/** Who is signed in on the phone. */
	as?: ReturnType<FakeServer["newPerson"]>;
	billing?: Billing;
}

configure({ asyncUtilTimeout: 30_000 });

/** A new one for each test. */
export let server: FakeServer;
axios.defaults.adapter = (config) => server.adapter(config);

beforeEach(() => {
	// The app syncs in its own time, outside any act(), and tests wait for what shows.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	server = createFakeServer();
	onlineManager.setOnline(true);
});

afterEach(async () => {
	await closeApp();
	await AsyncStorage.clear();
	await tokenStore?.clear();
});

/** What the phone has stored stays, so `renderApp` opens it again. */
export async function closeApp() {
	await cleanupAsync();
	dismissToast();
	queryClient
		.getMutationCache()
		.getAll()
		.forEach((mutation) => mutation.destroy());
	queryClient.clear();
	sessionState.set(null);
}

/** Opens the whole app at a URL, and waits for its first screen. */
export async function renderApp(
	url: string,
	{ as: person, billing }: Opening = {},
) {
	if (person) {
		await tokenStore?.save(person.token);
		await setSession({
			stage: "signedIn",
			email: person.email,
			profile: person.profile,
		});
		sessionState.set(null);
	}
	startApp();
	render(
		<BillingContext value={billing}>
			<ExpoRoot
				context={getMockContext(path.join(__dirname, "../../app"))}
				location={url}
			/>
		</BillingContext>,
	);
	await screen.findAllByRole("heading");
}

/** Cuts the connection. The function that it gives restores it, as the phone would announce. */
export function goOffline() {
	const mend = server.disconnect();
	act(() => onlineManager.setOnline(false));
	return () => {
		mend();
		act(() => onlineManager.setOnline(true));
	};
}
