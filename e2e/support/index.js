export { expect } from '@playwright/test';

export * from '../../dev/fixtures';
export * from './actions';
export * from './controls';
export { test } from './fixtures';
