import openApi from '../../server/openapi.json';
import { routes } from './createFakeApi';

it('serves exactly the routes of openapi.json', () => {
  const expectedRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method} ${path}`),
  );

  const actualRoutes = routes.map(({ method, path }) => `${method} ${path}`);

  expect(actualRoutes.sort()).toEqual(expectedRoutes.sort());
});
