import { Router } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';
import { openApiDocument } from '../docs/openapi';

export function docsRouter(): Router {
  const document = openApiDocument();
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
