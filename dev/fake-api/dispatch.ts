import {FakeApiError} from './errors';
import {lawyerRoutes, publicRoutes, type RouteName} from './routes';
import type {PublicFakeRequest} from './routing';

const ROUTES_WITHOUT_APPROVAL =
  /^(GET \/me$|PUT \/devices|POST \/me\/deletion-request|\w+ \/notifications)/;

// `{` sorts after the letters, so `/appointments/summary` is tried before `/appointments/{id}`.
const routePatterns = Object.keys({...publicRoutes, ...lawyerRoutes})
  .sort()
  .map(name => ({
    name: name as RouteName,
    pattern: new RegExp(`^${name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  }));

export function matchRoute(
  method: string,
  path: string,
): {name: RouteName; params: Record<string, string>} {
  const requestLine = `${method.toUpperCase()} ${path}`;
  for (const {name, pattern} of routePatterns) {
    const match = pattern.exec(requestLine);
    if (match !== null) {
      return {name, params: {...match.groups}};
    }
  }
  throw new Error(`The fake API has no route for ${requestLine}`);
}

function isPublicRoute(name: RouteName): name is keyof typeof publicRoutes {
  return name in publicRoutes;
}

/** Checks the token and the approval as the server does, then runs the route's handler. */
export function dispatchRequest(
  name: RouteName,
  request: PublicFakeRequest<never, never>,
  authorization: unknown,
): unknown {
  if (isPublicRoute(name)) {
    return publicRoutes[name](request);
  }
  const session = request.sessions.findSession(
    ({accessToken}) => authorization === `Bearer ${accessToken}`,
  );
  const {account} = session;
  const isApproved = account.profile.approvalStatus === 'approved';
  if (!isApproved && !ROUTES_WITHOUT_APPROVAL.test(name)) {
    throw new FakeApiError({code: 'lawyer_not_approved'});
  }
  return lawyerRoutes[name]({...request, session, account});
}
