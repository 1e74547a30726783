import type { ReactNode } from "react";
import { COVER_SIDE } from "../lib/cover-art";
import type { CoverPictureProps } from "../lib/cover-picture-props";
import { TITLE_LINE_HEIGHT, TITLE_MIN_HEIGHT } from "../lib/cover-title";

/**
 * Plain elements, because a filter change renders a screen of covers and expo-image measures each of its instances.
 * A decorative title is generated content, so that selecting text and Find in page don't meet the name twice.
 */
export function CoverPicture({
	art,
	size,
	title,
	isLabel,
	source,
	onError,
}: CoverPictureProps): ReactNode {
	return (
		<div
			aria-hidden={!isLabel}
			className="relative aspect-square shrink-0"
			style={{
				width: size ?? "100%",
				height: size,
				backgroundColor: art.ground,
			}}
		>
			{!source && (
				<svg
					aria-hidden
					className="absolute h-full w-full"
					viewBox={`0 0 ${COVER_SIDE} ${COVER_SIDE}`}
				>
					{art.layers.map(({ fill, path }, index) => (
						<path key={index} d={path} fill={fill} />
					))}
				</svg>
			)}
			{title && (
				<div
					className="absolute inset-x-0 bottom-0 flex flex-col justify-center"
					style={{
						minHeight: TITLE_MIN_HEIGHT,
						paddingInline: title.padding,
						backgroundColor: art.ground,
					}}
				>
					<span
						dir="auto"
						data-title={isLabel ? undefined : title.text}
						className="ui-text ui-text-clamped font-bold before:content-[attr(data-title)]"
						style={{
							color: art.highlight,
							fontSize: title.fontSize,
							lineHeight: TITLE_LINE_HEIGHT,
							WebkitLineClamp: 2,
						}}
					>
						{isLabel && title.text}
					</span>
				</div>
			)}
			{/* The key keeps a recycled list cell from showing the previous game's picture while this one loads. */}
			{source && (
				<img
					key={source.uri}
					src={source.uri}
					alt=""
					decoding="async"
					draggable={false}
					onError={onError}
					className="absolute h-full w-full object-cover"
				/>
			)}
		</div>
	);
}
