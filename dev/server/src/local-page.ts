const STYLE = `
:root { color-scheme: dark light; --line: light-dark(#ddd7e0, #353136); --accent: light-dark(#6d28d9, #b79cff) }
body { max-width: 520px; margin: 48px auto; padding: 0 16px; font: 15px/1.5 system-ui, sans-serif;
	background: light-dark(#faf8fb, #131013); color: light-dark(#1a161b, #f5f2f5) }
h1, h2, p { margin: 0 }
h2 { font-size: 16px; overflow-wrap: anywhere }
p, time { color: light-dark(#635d66, #a6a0a8) }
article, form { display: grid; gap: 8px; margin-top: 16px; padding: 16px; border: 1px solid var(--line);
	background: light-dark(#fff, #1c191d) }
header { display: flex; justify-content: space-between; gap: 16px }
code { font: bold 32px ui-monospace, monospace; letter-spacing: 4px; color: var(--accent); user-select: all }
input[type="email"], button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit; border: 1px solid var(--line) }
button { border: 0; background: #6d28d9; color: #fff; font-weight: 600 }`;

/** The frame of the small pages that stand-ins show. */
export function localPage(title: string, body: string): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
}
