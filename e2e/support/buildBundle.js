/** Has Metro build the bundle once, so that a cold cache does not count against the first test. */
export default async function buildBundle(config) {
    const { baseURL } = config.projects[0].use;
    const html = await (await fetch(baseURL)).text();
    const [, bundlePath] = html.match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), baseURL));
    const body = await response.text();
    if (!response.ok) throw new Error(`The bundle did not build: ${body}`);
}
