import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { TEST_LOGINS } from '../testLogins.js';

const readText = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

const STYLES = readText('../assets/theme.css') + readText('./signIn.css');
const MARK_URL = `data:image/svg+xml,${encodeURIComponent(readText('../assets/mark.svg'))}`;

function renderPage(title, content) {
    return `<!doctype html>
        <html lang="en-GB">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title} · Palisade</title>
                <link rel="icon" href="${MARK_URL}" />
                <style>${STYLES}</style>
            </head>
            <body>
                <main>
                    <img src="${MARK_URL}" alt="Palisade" width="52" height="52" />
                    <h1>${title}</h1>
                    ${content}
                </main>
            </body>
        </html>`;
}

function renderLoginButton({ name, email, role }) {
    const initials = name.replace(/(\w)\w*\s*/g, '$1');
    return `<button class="login" name="email" value="${email}">
        <span class="avatar" aria-hidden="true">${initials}</span>
        <span><strong>${name}</strong> <span class="secondary">${role}</span></span>
    </button>`;
}

export function renderChooserPage({ uid, email = '', errorMessage = '' }) {
    const path = `/interaction/${escapeHtml(uid)}`;
    return renderPage(
        'Choose an account',
        `<p class="secondary">Test accounts, for development only.</p>
        <form class="logins" method="post" action="${path}">
            ${Object.values(TEST_LOGINS).map(renderLoginButton).join('')}
        </form>
        <form method="post" action="${path}">
            <label class="section-label" for="email">Another e-mail address</label>
            <div class="field-row">
                <input id="email" name="email" type="email" required autocomplete="off"
                    placeholder="name@example.com" value="${escapeHtml(email)}"
                    aria-describedby="email-error" />
                <button class="primary">Continue</button>
            </div>
            <p id="email-error" class="error">${escapeHtml(errorMessage)}</p>
        </form>
        <a class="cancel" href="${path}/cancel">Cancel</a>`,
    );
}

export function renderErrorPage(reason) {
    return renderPage(
        'Sign-in failed',
        `<p>Close this page and sign in again from the app.</p>
        <p class="secondary">Reason: ${escapeHtml(reason)}</p>`,
    );
}
