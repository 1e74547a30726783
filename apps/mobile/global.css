@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's defaults, for the web version of Text. Utility classes override them. */
@layer components {
	.ui-text {
		position: relative;
		font-size: 14px;
		line-height: normal;
		text-align: start;
		white-space: pre-wrap;
		overflow-wrap: break-word;
	}

	[dir="auto"] > .ui-text {
		white-space: inherit;
	}

	.ui-text-single-line {
		max-width: 100%;
		overflow: hidden;
		text-overflow: ellipsis;
		white-space: nowrap;
	}

	.ui-text-clamped {
		display: -webkit-box;
		-webkit-box-orient: vertical;
		max-width: 100%;
		overflow: clip;
		text-overflow: ellipsis;
	}
}

html {
	color-scheme: light dark;
	background-color: rgb(var(--background));
	scrollbar-color: rgb(var(--line)) transparent;
	-webkit-font-smoothing: antialiased;
}

body div {
	scrollbar-width: thin;
}

/* Drawn inside the edge, where no list or scroller can clip it. */
body :focus-visible {
	outline: 2px solid rgb(var(--text));
	outline-offset: -2px;
}

body input:focus-visible,
body textarea:focus-visible {
	outline-color: rgb(var(--accent));
}

/* Grows with its text, as on a phone. */
body textarea {
	field-sizing: content;
}

/* The mark, as a splash screen until the first screen has rendered. */
#root:not(:has(main))::before {
	content: "";
	position: absolute;
	inset: 0;
	margin: auto;
	width: 90px;
	height: 90px;
	background:
		linear-gradient(rgb(var(--text)) 0 0) center / 30px 30px no-repeat,
		linear-gradient(#2dd4bf 0 0) right top / 60px 60px no-repeat,
		linear-gradient(rgb(var(--primary)) 0 0) left bottom / 60px 60px no-repeat;
}
