import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const REFUSAL_BODY = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { type: 'string' }, message: { type: 'string' }, params: { type: 'object' } },
};
const REFUSAL = { description: 'A refusal', content: { 'application/json': { schema: REFUSAL_BODY } } };

function describeRoute({ schema: { form, ...schema } = {}, ...route }) {
  const upload = form && { body: form, consumes: ['multipart/form-data'] };
  const described = jsonSchemaTransform({ ...route, schema: { ...schema, ...upload } });
  const response = { 200: { type: 'string' }, ...described.schema.response, '4xx': REFUSAL };
  return { ...described, schema: { ...described.schema, response } };
}

export const describeApi = (app) =>
  app.register(swagger, {
    hideUntagged: true,
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kaampaas', version: '1' },
      components: {
        securitySchemes: {
          worker: bearer("A worker's session token"),
          partner: bearer('PARTNER_KEY'),
          office: bearer('OFFICE_KEY'),
        },
      },
    },
  });
