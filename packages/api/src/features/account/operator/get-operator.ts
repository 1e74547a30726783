import type { Operator } from "@lidlift/core/account/operator/routes";
import { getOperatorEmail, type Settings } from "@lidlift/env/settings";

export function getOperator(settings: Settings): Operator {
	const { hostname } = new URL(settings.PUBLIC_URL);
	return {
		name: settings.OPERATOR_NAME ?? `the operator of ${hostname}`,
		email: getOperatorEmail(settings),
		postalAddress: settings.OPERATOR_ADDRESS ?? null,
	};
}
