import type { BggStandIn } from "@lidlift/dev-server/bgg/start-bgg";

/** Makes the stand-in slow: calls for the resource hang until the function that comes back is called. */
export function holdAnswers(bgg: BggStandIn, resource: string) {
	let release = () => {};
	const released = new Promise<undefined>((resolve) => {
		release = () => resolve(undefined);
	});
	bgg.intercept = (call) => (call.resource === resource ? released : undefined);
	return release;
}
