import { createStore } from "@lidlift/ui/lib/store";

/** History features this play, which may be far down the list if it is backdated. */
export const lastSavedPlayId = createStore<string | null>(null);
