// Exports the iOS and Android production bundles, and fails if either holds a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
        stdio: 'inherit',
        env: { EXPO_PUBLIC_API_URL: 'https://palisade.example.com', ...process.env },
    },
);

for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8'));
    const ownSources = sources.filter((source) => !source.includes('node_modules'));
    const devSources = ownSources.filter((source) => /(^|\/)dev\//.test(source));

    if (!ownSources.some((source) => source.endsWith('app/sign-in.jsx'))) {
        throw new Error(`The ${platform} source map does not list the app's routes`);
    }
    if (devSources.length > 0)
        throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
    console.log(`${platform}: ${ownSources.length} project files, none from dev/`);
}
