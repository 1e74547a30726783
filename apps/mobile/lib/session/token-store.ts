import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

interface TokenStore {
	read: () => Promise<string | null>;
	save: (token: string) => Promise<void>;
	clear: () => Promise<void>;
}

const KEY = "session-token";

export const tokenStore: TokenStore | null = {
	read: () => getItemAsync(KEY),
	save: (token) => setItemAsync(KEY, token),
	clear: () => deleteItemAsync(KEY),
};
