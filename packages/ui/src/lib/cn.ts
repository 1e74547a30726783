import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// Weights are font families here, so either kind of class replaces the other.
const merge = extendTailwindMerge({
	extend: {
		conflictingClassGroups: {
			"font-family": ["font-weight"],
			"font-weight": ["font-family"],
		},
	},
});

export function cn(...classes: ClassValue[]): string {
	return merge(clsx(classes));
}
