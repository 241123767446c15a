import { expect } from '@playwright/test';

export async function openUsers(phone, loginKey, siteName = 'Yard A') {
    const session = await phone.signIn(loginKey);
    await phone.openSite(siteName);
    await phone.openMenuItem('Users');
    return session;
}

/** Returns the button of a row, whose name starts with or contains `text`. */
export const getRow = (phone, text) => phone.page.getByRole('button', { name: text });
export const getSwitch = (phone, name) => phone.page.getByRole('switch', { name, exact: true });

export async function inviteToMainGate(phone, email) {
    await phone.getButton('Invite someone').click();
    await phone.page.getByLabel('E-mail address').fill(email);
    await getSwitch(phone, 'Open Main gate').click();
    await phone.getButton('Send invitation').click();
}

export function findMails(stack, subjectText) {
    return stack.inbox.getMessages().filter(({ subject }) => subject.includes(subjectText));
}

export async function waitForMail(stack, subjectText) {
    await expect.poll(() => findMails(stack, subjectText)).not.toEqual([]);
    return findMails(stack, subjectText)[0];
}
