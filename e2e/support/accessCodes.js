import { expect } from '@playwright/test';

/** Sets the generator's From or Until to `localTime`, as in `2030-01-12T08:00`. */
export async function pickCodeTime(phone, fieldLabel, localTime) {
    await phone.page.getByRole('button', { name: `${fieldLabel}: ` }).click();
    await phone.page.getByLabel(`${fieldLabel} value`).fill(localTime);
    await phone.getButton('Done').click();
    await expect(phone.page.getByLabel(`${fieldLabel} value`)).toBeHidden();
}

/** Submits the open generator, and returns the digits that the app then shows. */
export async function generateCode(phone, label) {
    await phone.page.getByLabel('Label (optional)').fill(label);
    await phone.getButton('Generate').click();
    const codeText = await phone.page.getByText(/^\d{4} \d{4}$/).textContent();
    return codeText.replace(' ', '');
}
