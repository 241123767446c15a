/** Chooses the device and the trigger event or action of one half of the rule editor. */
export async function chooseRuleClause(phone, deviceLabel, { deviceName, valueLabel }) {
    await phone.chooseOption(deviceLabel, deviceName);
    await phone.page.getByRole('radio', { name: valueLabel, exact: true }).click();
}
