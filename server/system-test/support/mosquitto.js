import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startChildProcess } from './childProcess.js';
import { findFreePort } from './findFreePort.js';

const SERVER_USERNAME = 'palisade-server';
// A test-only user, with which one connection simulates thousands of devices.
const FLEET_USERNAME = 'test-fleet';
const FLEET_ACL = `\nuser ${FLEET_USERNAME}\ntopic readwrite #\n`;

const runCommand = promisify(execFile);
const readShippedFile = (name) =>
    readFile(new URL(`../../deploy/mosquitto/${name}`, import.meta.url), 'utf8');

async function createCertificate(directory) {
    await mkdir(directory);
    const commandLine =
        'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=broker ' +
        '-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
    await runCommand('openssl', commandLine.split(' '), { cwd: directory });
    return readFile(join(directory, 'fullchain.pem'));
}

async function writePasswordFile(path, usernames, password) {
    const text = usernames.map((username) => `${username}:${password}\n`).join('');
    await writeFile(path, text, { mode: 0o600 });
    await runCommand('mosquitto_passwd', ['-U', path]);
}

async function writeConfiguration(directory, { serverPort, devicePort }) {
    const configuration = (await readShippedFile('mosquitto.conf'))
        .replaceAll(/\/(etc|var\/lib)\/mosquitto/g, directory)
        .replace(/^listener 1883 .*/m, `listener ${serverPort} 127.0.0.1`)
        .replace(/^listener 8883 .*/m, `listener ${devicePort} 127.0.0.1`);
    // Started by root, Mosquitto would switch to a user that cannot read `directory`.
    const userOption = `user ${userInfo().username}\n`;
    await writeFile(join(directory, 'mosquitto.conf'), userOption + configuration);
    await writeFile(join(directory, 'acl'), (await readShippedFile('acl')) + FLEET_ACL);
}

/** Starts Mosquitto with the files in `deploy/`, moved to a temporary directory and free ports. */
export async function startMosquitto({ serials = [] } = {}) {
    const directory = await mkdtemp(join(tmpdir(), 'palisade-mosquitto-'));
    const password = randomUUID();
    const serverPort = await findFreePort();
    const devicePort = await findFreePort();
    const certificate = await createCertificate(join(directory, 'certs'));
    const usernames = [SERVER_USERNAME, FLEET_USERNAME, ...serials];
    await writePasswordFile(join(directory, 'passwords'), usernames, password);
    await writeConfiguration(directory, { serverPort, devicePort });

    const broker = await startChildProcess('mosquitto', ['-c', join(directory, 'mosquitto.conf')], {
        // Debian installs the broker outside the PATH of ordinary users.
        env: { PATH: `${process.env.PATH}:/usr/sbin` },
    });
    await broker.waitForLine(' running');

    return {
        certificate,
        serverUrl: `mqtt://${SERVER_USERNAME}:${password}@127.0.0.1:${serverPort}`,
        fleetUrl: `mqtt://${FLEET_USERNAME}:${password}@127.0.0.1:${serverPort}`,
        getDeviceUrl: (serial) => `mqtts://${serial}:${password}@127.0.0.1:${devicePort}`,
        async stop() {
            await broker.stop();
            await rm(directory, { recursive: true });
        },
    };
}
