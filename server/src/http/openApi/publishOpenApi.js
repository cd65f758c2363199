import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { toJsonSchema } from './jsonSchema.js';
import { refusal } from './replyShapes.js';
import { ROUTE_NOTES } from './routeNotes.js';

const OUTLINE = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('ZoneAhead API')
  .setVersion('1.0.0')
  .addBearerAuth({ description: 'The accessToken of a sign-in' }, 'driver')
  .addBearerAuth({ bearerFormat: 'ADMIN_TOKEN' }, 'admin')
  .addSecurityRequirements('driver')
  .build();

const reply = (description, rules) => ({
  description,
  content: rules && { 'application/json': { schema: toJsonSchema(rules) } },
});

function describeApi(app) {
  const document = SwaggerModule.createDocument(app, OUTLINE);
  document.components.responses = {
    Refusal: reply('Refused (4xx), or worth trying again (5xx)', refusal),
  };
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const [summary, rules] =
        ROUTE_NOTES[`${method.toUpperCase()} ${path}`] ?? [];
      const [status] = Object.keys(operation.responses);
      operation.summary = summary;
      operation.responses = {
        [status]: reply('Done', rules),
        default: { $ref: '#/components/responses/Refusal' },
      };
    }
  }
  return document;
}

export const publishOpenApi = app =>
  SwaggerModule.setup('openapi', app, () => describeApi(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
