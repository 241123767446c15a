import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

const readPlayerFile = (name) => readFileSync(new URL(`player/${name}`, import.meta.url), 'utf8');
const getHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

// Both are inlined, which saves a round trip before the first frame.
const SCRIPT = readPlayerFile('player.js');
const STYLE = readPlayerFile('player.css');

export const PLAYER_CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    `script-src ${getHashSource(SCRIPT)}`,
    `style-src ${getHashSource(STYLE)}`,
    "connect-src 'self'",
    'media-src blob:',
    "base-uri 'none'",
    "frame-ancestors 'none'",
].join('; ');

export function renderPlayerPage(siteName) {
    const title = escapeHtml(`Live view of ${siteName}`);
    return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<video aria-label="${title}" muted playsinline></video>
<script type="module">${SCRIPT}</script>
</body>
</html>`;
}
