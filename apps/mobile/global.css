@tailwind base;
@tailwind components;
@tailwind utilities;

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

/* The mark, as a splash screen until the app has rendered. */
#root:empty::before {
	content: "";
	margin: auto;
	width: 90px;
	height: 90px;
	background:
		linear-gradient(rgb(var(--text)) 0 0) center / 30px 30px no-repeat,
		linear-gradient(#2dd4bf 0 0) right top / 60px 60px no-repeat,
		linear-gradient(rgb(var(--primary)) 0 0) left bottom / 60px 60px no-repeat;
}
