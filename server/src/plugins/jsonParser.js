import fastifyPlugin from 'fastify-plugin';

export default fastifyPlugin(async function registerJsonParser(app) {
    // An empty JSON body is an error only on a route whose schema needs a body.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done),
    );
});
