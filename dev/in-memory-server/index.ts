export { createErrorResponse, type HttpRequest } from './http';
export { InMemoryNetwork, type ReachableServer } from './InMemoryNetwork';
export { InMemoryServer, type Fault } from './InMemoryServer';
