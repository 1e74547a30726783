import { queryOptions } from "@tanstack/react-query";
import { exportRoutes } from "@lidlift/core/export/routes";
import { api } from "@/lib/api";

export const partCountQuery = queryOptions({
	queryKey: ["export", "partCount"],
	queryFn: async () =>
		(await api.call(exportRoutes.countArchiveParts, {})).partCount,
	staleTime: 0,
});
