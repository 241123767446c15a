/** Submits the open generator, and returns the digits that the app then shows. */
export async function generateCode(phone, label) {
    await phone.page.getByLabel('Label (optional)').fill(label);
    await phone.getButton('Generate').click();
    const codeText = await phone.page.getByText(/^\d{4} \d{4}$/).textContent();
    return codeText.replace(' ', '');
}
