import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiAuthor, NewStep } from '../../dev/api/ApiAuthor';
import type { ServerStack } from '../../dev/stack/ServerStack';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const DESKTOP = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  isMobile: false,
};

/** Resolves once the whole trip is loaded and the socket has joined its room. */
export async function openReader(page: Page, url: string): Promise<void> {
  const joined = waitForTripRoom(page);
  await page.goto(url);
  await joined;
}

/** Call this before the action that opens the socket. */
function waitForTripRoom(page: Page): Promise<void> {
  // Socket.IO encodes an acknowledgement as packet type 43.
  return new Promise(resolve => {
    page.once('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith('43')) {
          resolve();
        }
      }),
    );
  });
}

export function getStepCard(page: Page, title: string): Locator {
  return page.getByRole('article', { name: title, exact: true });
}

export function getDialog(page: Page, name: string): Locator {
  return page.getByRole('dialog', { name, exact: true });
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Leaves the Updates sheet open. */
export async function followInReader(page: Page, name = 'Mia'): Promise<void> {
  await clickButton(page, 'Follow');
  await page.getByLabel('Your name').fill(name);
  const joined = waitForTripRoom(page);
  await clickButton(page, 'Follow this trip');
  await joined;
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(text);
  await clickButton(page, 'Send comment');
}

/** Creates "Stop 1", "Stop 2"... one a day from 1 June, heading south. */
export async function createDailySteps(
  author: ApiAuthor,
  tripId: string,
  stepCount: number,
  fields: NewStep = {},
) {
  const steps = [];
  for (let index = 0; index < stepCount; index++) {
    steps.push(
      await author.createStep(tripId, {
        placeName: `Stop ${index + 1}`,
        takenAt: new Date(Date.UTC(2026, 5, 1 + index, 9)).toISOString(),
        lat: 47 - index * 0.2,
        ...fields,
      }),
    );
  }
  return steps;
}

/** Runs the periodic mail task now. */
export async function sendDueMail(server: ServerStack): Promise<void> {
  await server.admin.runCommand(
    'shell',
    '--no-imports',
    '--command',
    'from subscriptions.tasks import send_due_mail; send_due_mail()',
  );
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  // Contrast measured in the middle of a fade is not the final one.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  // The default mode opens a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  expect(
    violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]),
  ).toEqual([]);
}
