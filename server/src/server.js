import closeWithGrace from 'close-with-grace';
import { createIdentityProvider } from './auth/createIdentityProvider.js';
import { createLogger } from './createLogger.js';
import { createRtspInput } from './live-view/createRtspInput.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

const logger = createLogger();

try {
    const settings = readSettings(process.env);
    const server = await startServer({
        settings,
        logger,
        getNow: () => new Date(),
        identityProvider: createIdentityProvider(settings),
        createCameraInput: createRtspInput,
    });
    closeWithGrace({ logger }, async ({ err }) => {
        if (err) logger.error({ err }, 'Stopping after an uncaught error');
        await server.stop();
    });
} catch (error) {
    logger.fatal(`Cannot start: ${error.message}`);
    process.exit(1);
}
