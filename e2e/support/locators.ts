import type {Page} from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const getField = (page: Page, label: string) =>
  page.getByRole('textbox', {name: label, exact: true});
