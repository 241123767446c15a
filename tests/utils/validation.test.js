import openApi from '../../server/openapi.json';
import { MAX_CHANNEL, MAX_NAME_LENGTH, NAME_RULES, SERIAL_PATTERN } from '../../utils/validation';

const pairingOperation = openApi.paths['/sites/{siteId}/devices'].post;
const { name, serial, channel } =
    pairingOperation.requestBody.content['application/json'].schema.properties;

test.each([
    ['name length', MAX_NAME_LENGTH, name.maxLength],
    ['serial pattern', SERIAL_PATTERN.source, serial.pattern],
    ['highest channel', MAX_CHANNEL, channel.maximum],
])("the form's %s is the server's", (description, formValue, serverValue) => {
    expect(formValue).toBe(serverValue);
});

test('a name is measured in characters, as on the server, not in UTF-16 units', () => {
    expect(NAME_RULES.validate('🚧'.repeat(MAX_NAME_LENGTH))).toBe(true);
});
