import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function publishOpenApi(app) {
  const outline = new DocumentBuilder()
    .setTitle('ZoneAhead API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, outline),
    { ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json' },
  );
}
