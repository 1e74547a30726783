import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentPropsWithRef, ReactNode } from "react";
import { cn } from "../lib/cn";
import type { Tone } from "../lib/colors";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { TextElement } from "./text-element";

const text = cva("", {
	variants: {
		variant: {
			title: "font-bold text-[28px] leading-[34px] tracking-[-0.5px] text-text",
			heading: "font-semibold text-[19px] leading-[26px] text-text",
			strong: "font-semibold text-[16px] leading-[22px] text-text",
			body: "font-sans text-[15px] leading-[22px] text-text",
			muted: "font-sans text-[14px] leading-[20px] text-muted",
			label:
				"font-mono text-[11px] uppercase leading-[16px] tracking-[1px] text-muted",
			mono: "font-mono text-[12px] leading-[18px] text-muted",
			figure: "font-mono-bold text-[22px] leading-[28px] text-text",
		},
		tone: {
			background: "text-background",
			card: "text-card",
			raised: "text-raised",
			line: "text-line",
			text: "text-text",
			muted: "text-muted",
			primary: "text-primary",
			tint: "text-tint",
			accent: "text-accent",
			friend: "text-friend",
			win: "text-win",
			danger: "text-danger",
			white: "text-white",
		} satisfies Record<Tone, string>,
	},
	defaultVariants: { variant: "body" },
});

interface TextProps
	extends ComponentPropsWithRef<typeof TextElement>, VariantProps<typeof text> {
	/** Makes it a heading of this level for screen readers. */
	level?: 1 | 2 | 3;
}

export function Text({
	variant,
	tone,
	level,
	className,
	...props
}: TextProps): ReactNode {
	const isLarge = variant === "title" || variant === "figure";
	return (
		<TextElement
			className={cn(text({ variant, tone }), className)}
			maxFontSizeMultiplier={MAX_FONT_SCALE[isLarge ? "compact" : "regular"]}
			{...(level && { role: "heading", "aria-level": level })}
			{...props}
		/>
	);
}
