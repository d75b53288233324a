export {expect} from '@playwright/test';
export type {AppDriver} from './AppDriver';
export {captureScreen} from './captureScreen';
export {test} from './fixtures';
