import openApiDocument from '../../../server/openapi.json';
import {lawyerRoutes, publicRoutes} from '.';

interface Operation {
  operationId: string;
  security?: object[];
}

function removeParameterNames(route: string): string {
  return route.replace(/\{\w+\}/g, '{}');
}

const serverOperations = Object.entries<Record<string, Operation>>(
  openApiDocument.paths,
).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, {security = []}]) => ({
    route: removeParameterNames(`${method.toUpperCase()} ${path}`),
    isLawyerRoute: security.some(scheme => 'AccessToken' in scheme),
  })),
);
const fakeRoutes = Object.keys({...publicRoutes, ...lawyerRoutes}).map(
  removeParameterNames,
);

describe('fake API routes', () => {
  it("include every one of the server's lawyer routes", () => {
    const serverLawyerRoutes = serverOperations
      .filter(({isLawyerRoute}) => isLawyerRoute)
      .map(({route}) => route);

    expect(serverLawyerRoutes).toContain('GET /me');
    expect(
      serverLawyerRoutes.filter(route => !fakeRoutes.includes(route)),
    ).toEqual([]);
  });

  it('include no route that the server lacks', () => {
    const serverRoutes = serverOperations.map(({route}) => route);

    expect(fakeRoutes.filter(route => !serverRoutes.includes(route))).toEqual(
      [],
    );
  });
});
