import type {Page} from '@playwright/test';
import {tap} from './app';

export async function pickDate(page: Page, label: string, date: string) {
  const input = page.getByLabel(label, {exact: true});
  if (!(await input.isVisible())) {
    await tap(page, `${label}:`);
  }
  await input.fill(date);
}

/** Leaves out the screens that lie beneath the current one. */
export const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});
