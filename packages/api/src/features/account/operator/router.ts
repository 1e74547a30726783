import { operatorRoutes } from "@lidlift/core/account/operator/routes";
import { handle, type Endpoint } from "../../../http/endpoint";
import { getOperator } from "./get-operator";

export const operatorRouter: Endpoint[] = [
	handle(operatorRoutes.getOperator, async ({ context }) =>
		getOperator(context.settings),
	),
];
