import path from 'node:path';

/** npm scripts run in the project's root directory. */
export const PROJECT_DIRECTORY = process.cwd();
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
