import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { operatorRoutes } from "@lidlift/core/account/operator/routes";
import { Button } from "@lidlift/ui/button";
import { showToast } from "@lidlift/ui/lib/toast";
import { Notice } from "@lidlift/ui/notice";
import { api } from "@/lib/api";

const FREE_FEATURES_NOTE = "Everything that is free works as usual.";

function openMailApp(url: string): void {
	Linking.openURL(url).catch(() => showToast("This device has no mail app"));
}

/** Without a store, only the operator can grant a membership. */
export function NotOnSaleNotice(): ReactNode {
	const { data: operator } = useQuery({
		queryKey: ["operator"],
		queryFn: () => api.call(operatorRoutes.getOperator, {}),
	});
	return (
		<Notice
			icon="store-off-outline"
			title="Memberships are not on sale here"
			message={
				operator
					? `Ask ${operator.name} for one, at ${operator.email}. ${FREE_FEATURES_NOTE}`
					: `Ask whoever runs this Lidlift for one. ${FREE_FEATURES_NOTE}`
			}
		>
			{operator && (
				<Button
					label="Ask by email"
					icon="email-outline"
					size="small"
					href={`mailto:${operator.email}?subject=Lidlift%20membership`}
					follow={openMailApp}
				/>
			)}
		</Notice>
	);
}
