import { Router } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';
import { buildOpenApiDocument } from '../http/openapi';
import type { Operation } from '../http/operation';

/** Serves the OpenAPI document of `operations`, and Swagger UI's static files. */
export function createDocsRouter(operations: Operation[]): Router {
  const document = buildOpenApiDocument(operations);
  const pageHeaders = helmet({
    strictTransportSecurity: false,
    // Upgrading would break the page wherever the server is reached without a proxy's TLS.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  const page = swaggerUi.setup(document, {
    customSiteTitle: document.info.title,
    swaggerOptions: { validatorUrl: null },
  });
  return Router()
    .get('/docs/openapi.json', (_request, response) => response.json(document))
    .use('/docs', pageHeaders, swaggerUi.serve)
    .get('/docs', page);
}
