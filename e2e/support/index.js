export { expect } from '@playwright/test';

export * from '../../dev/fixtures';
export * from './actions';
export { test } from './fixtures';
