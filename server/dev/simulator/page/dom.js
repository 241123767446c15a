const TOAST_DURATION_MS = 5000;

let toastTimer;

/** String `children` become text nodes, so names that users typed are never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children);
    return element;
}

function showToast(message) {
    const toast = document.getElementById('toast');
    Object.assign(toast, { textContent: message, hidden: false });
    clearTimeout(toastTimer);
    toastTimer = setTimeout(() => (toast.hidden = true), TOAST_DURATION_MS);
}

/** Posts `body` to a control route, and returns whether it succeeded. A failure shows a toast. */
export async function postAction(path, body) {
    try {
        const response = await fetch(`/api/${path}`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(body),
        });
        if (!response.ok) throw new Error((await response.json()).message);
        return true;
    } catch (error) {
        showToast(error.message);
        return false;
    }
}

/** The button is disabled while `runAction` runs. */
export function createButton(label, runAction) {
    const button = createElement('button', { type: 'button' }, label);
    button.addEventListener('click', async () => {
        button.disabled = true;
        await runAction();
        button.disabled = false;
    });
    return button;
}
