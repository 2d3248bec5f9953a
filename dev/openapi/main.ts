import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from './document';

writeFileSync('docs/openapi.json', JSON.stringify(buildOpenApiDocument()));
