import { expect } from '@playwright/test';

export function findMails(stack, subjectText) {
    return stack.inbox.getMessages().filter(({ subject }) => subject.includes(subjectText));
}

export async function waitForMail(stack, subjectText) {
    await expect.poll(() => findMails(stack, subjectText)).not.toEqual([]);
    return findMails(stack, subjectText)[0];
}
