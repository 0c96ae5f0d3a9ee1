import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
export const EXPO_CLI = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

// server/poetry.toml keeps the virtual environment in the project.
export const PYTHON = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
