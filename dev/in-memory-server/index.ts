export { createErrorResponse } from './http';
export { InMemoryNetwork, type ReachableServer } from './InMemoryNetwork';
export { InMemoryServer } from './InMemoryServer';
