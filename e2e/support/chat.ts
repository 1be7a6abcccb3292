import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { io } from 'socket.io-client';

import { type Account, callApi } from './api';
import type { AppDriver } from './AppDriver';
import { BASE_URL } from './baseConfig';

export function createGroup(creator: Account, members: Account[], name = 'Competition team') {
  const memberIds = members.map(({ userId }) => userId);
  return callApi(creator, 'POST', '/conversations', { memberIds, name });
}

/** Sends each of `bodies` from a device that has no browser. */
export async function sendMessages({ token }: Account, conversationId: string, bodies: string[]) {
  const socket = io(BASE_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  try {
    for (const body of bodies) {
      const { error } = await socket.emitWithAck('message:send', {
        id: randomUUID(),
        conversationId,
        body,
      });
      expect(error).toBeNull();
    }
  } finally {
    socket.disconnect();
  }
}

/** Presses and holds a message until its sheet opens. */
export async function openMessageActions(app: AppDriver, text: string) {
  await app.getText(text).hover();
  await app.page.mouse.down();
  await expect(app.getSheet()).toBeVisible();
  await app.page.mouse.up();
}
