export function createLocators(page) {
    return {
        getButton: (name) => page.getByRole('button', { name, exact: true }),
        getHeading: (name) => page.getByRole('heading', { name, exact: true }),
        getSwitch: (name) => page.getByRole('switch', { name, exact: true }),
        /** Returns the button whose name contains `text`. */
        getRow: (text) => page.getByRole('button', { name: text }),
        /** Covered screens stay in the document, so only visible text is matched. */
        getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    };
}
