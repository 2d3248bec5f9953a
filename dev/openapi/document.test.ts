import committedDocument from '../../docs/openapi.json';
import { buildOpenApiDocument } from './document';

test('docs/openapi.json equals the output of `npm run openapi`', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});

test('a batch row lists its required fields', () => {
  const { requestBody } =
    buildOpenApiDocument().paths['/provider/employers/{employerId}/work-days']
      .put;

  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['workDays'],
    properties: {
      workDays: {
        maxItems: 10000,
        items: {
          required: [
            'employmentId',
            'month',
            'daysWorked',
            'daysInMonth',
            'absences',
            'updatedAt',
          ],
        },
      },
    },
  });
});
