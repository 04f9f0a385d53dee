export { createErrorResponse, type HttpRequest } from './http';
export { InMemoryNetwork } from './InMemoryNetwork';
export { InMemoryServer, type Fault } from './InMemoryServer';
