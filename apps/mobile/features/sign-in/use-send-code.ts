import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { invalid } from "@lidlift/core/http/api-error";
import { authRoutes, email } from "@lidlift/core/sign-in/routes";
import { api } from "@/lib/api";

/** Mails a code, and resolves to the address in the form that the server knows it by. */
export function useSendCode(
	onSent: (address: string) => void,
): UseMutationResult<string, Error, string> {
	return useMutation({
		async mutationFn(typed: string) {
			const address = email.safeParse(typed);
			if (!address.success)
				throw invalid(address.error.issues[0]?.message ?? "");
			await api.call(authRoutes.requestCode, { body: { email: address.data } });
			return address.data;
		},
		onSuccess: (address) => onSent(address),
	});
}
