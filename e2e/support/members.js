export async function openUsers(phone, loginKey, siteName = 'Yard A') {
    const session = await phone.signInToSite(loginKey, siteName);
    await phone.openMenuItem('Users');
    return session;
}

export async function inviteToMainGate(phone, email) {
    await phone.getButton('Invite someone').click();
    await phone.page.getByLabel('E-mail address').fill(email);
    await phone.getSwitch('Open Main gate').click();
    await phone.getButton('Send invitation').click();
}
