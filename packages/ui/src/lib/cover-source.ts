import type { ImageSource } from "expo-image";
import { createContext } from "react";

export type CoverSource = Pick<ImageSource, "headers"> & { uri: string };

/** Turns a game's `coverUrl` into an image source. Returns undefined while the source is not ready. */
export type ResolveCoverSource = (url: string) => CoverSource | undefined;

export const CoverSourceContext = createContext<ResolveCoverSource>((uri) => ({
	uri,
}));
