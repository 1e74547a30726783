import "./global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { Billing } from "@lidlift/core/membership/billing";
import { BillingContext } from "./lib/billing";
import { startApp } from "./lib/start-app";

void preventAutoHideAsync();
startApp();

const routes = require.context("./app", true, /\.tsx$/);

/** The whole app. Without `billing`, memberships are not on sale. */
export function Root({ billing }: { billing?: Billing }): ReactNode {
	return (
		<BillingContext value={billing}>
			<ExpoRoot context={routes} />
		</BillingContext>
	);
}
