import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { createObjectSchema, stringSchema } from '../schemas.js';

const errorSchema = {
    $id: 'Error',
    ...createObjectSchema(
        { errorCode: stringSchema, message: stringSchema },
        { field: stringSchema },
    ),
};

function addCommonDocumentation({ schema, url, route }) {
    return {
        url,
        schema: {
            ...schema,
            security: route.config?.isPublic ? [] : [{ session: [] }],
            response: { ...schema.response, default: { $ref: 'Error#' } },
        },
    };
}

export default fastifyPlugin(async function registerOpenApi(app) {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Palisade API', version: '0.1.0' },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        },
        refResolver: { buildLocalReference: (schema) => schema.$id },
        transform: addCommonDocumentation,
    });
    app.addSchema(errorSchema);
});
