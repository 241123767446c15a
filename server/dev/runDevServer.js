import closeWithGrace from 'close-with-grace';
import pretty from 'pino-pretty';
import { createLogger } from '../src/createLogger.js';
import { startDevStack } from './startDevStack.js';

const PORTS = { api: 4100, provider: 4101, simulator: 4102, broker: 4183, smtp: 4125 };
const BROWSER_PREVIEW_URL = 'http://localhost:8081';

export async function runDevServer() {
    const logger = createLogger({ level: 'warn' }, pretty({ ignore: 'pid,hostname', sync: true }));
    const stack = await startDevStack({
        databaseName: 'palisade_dev',
        host: process.env.DEV_HOST || undefined,
        ports: PORTS,
        logger,
    });
    closeWithGrace({ logger }, async ({ err }) => {
        if (err) logger.error({ err }, 'Stopping after an uncaught error');
        await stack.stop();
    });

    const { oidcIssuer, mqttUrl, smtpUrl } = stack.context.settings;
    console.log(`
Palisade is running. Ctrl-C stops it.

  Browser preview        ${BROWSER_PREVIEW_URL}
  Simulator and inbox    ${stack.simulatorUrl}
  API                    ${stack.apiUrl}
  Sign-in provider       ${oidcIssuer}
  MQTT broker            ${mqttUrl}
  SMTP                   ${smtpUrl}
`);
}
