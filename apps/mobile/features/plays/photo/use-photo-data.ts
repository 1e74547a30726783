import { useQuery } from "@tanstack/react-query";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { api } from "@/lib/api";

interface PhotoData {
	dataUri: string | undefined;
	error: Error | null;
	retry: () => void;
}

async function fetchPhoto(id: string): Promise<string> {
	const jpeg = await api.call(
		photoRoutes.getPlayPhoto,
		{ params: { id } },
		{ responseType: "blob" },
	);
	return new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(String(reader.result));
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(jpeg as Blob);
	});
}

/** A photo is private, so it comes through the signed-in client. One that waits to be sent is here already. */
export function usePhotoData(playId: string, photoUrl: string): PhotoData {
	const isHere = photoUrl.startsWith("data:");
	const { data, error, refetch } = useQuery({
		queryKey: ["play-photo", isHere ? null : photoUrl],
		queryFn: () => fetchPhoto(playId),
		enabled: !isHere,
		staleTime: Infinity,
	});
	return { dataUri: isHere ? photoUrl : data, error, retry: () => refetch() };
}
