import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { type Account, callApi, getDate } from './api';
import type { AppDriver } from './AppDriver';
import { BASE_URL, PROJECT_DIRECTORY } from './baseConfig';
import { expect, test } from './test';

const PART_SIZE_BYTES = 16 * 1024 * 1024;

/** Writes an H.264 file into the test's output directory, and returns its path. */
export function createVideoFile({ durationSec = 120, height = 180, bitRate = 60_000 } = {}) {
  const filePath = test.info().outputPath(`lesson-${durationSec}.mp4`);
  const parameters = [filePath, durationSec, height, bitRate].map(String);
  execFileSync('node', ['scripts/python.mjs', '-m', 'dev.sample_video', ...parameters], {
    cwd: PROJECT_DIRECTORY,
  });
  return filePath;
}

/** Uploads a video through the API, waits until it is playable, and returns its media id. */
export async function uploadVideo(account: Account, filePath: string, purpose = 'library_video') {
  const file = await openAsBlob(filePath);
  const mediaId = randomUUID();
  await callApi(account, 'PUT', `/media/${mediaId}`, { purpose, sizeBytes: file.size });
  for (let offset = 0; offset < file.size; offset += PART_SIZE_BYTES) {
    const body = new FormData();
    body.append('file', file.slice(offset, offset + PART_SIZE_BYTES));
    const headers = { Authorization: `Bearer ${account.token}` };
    const url = `${BASE_URL}/media/${mediaId}/parts?offset=${offset}`;
    expect((await fetch(url, { method: 'POST', headers, body })).status).toBe(200);
  }
  await expect
    .poll(() => callApi(account, 'GET', `/media/${mediaId}`), { timeout: 0 })
    .toMatchObject({ status: 'ready' });
  return mediaId;
}

/** Adds a gym video that links to a web page, which needs no upload, and returns its id. */
export async function createLinkedVideo(coach: Account, fields = {}): Promise<string> {
  const linkUrl = 'https://videos.example.com/watch/lesson';
  const body = { title: 'Lesson', audience: 'gym', linkUrl, ...fields };
  return (await callApi(coach, 'PUT', `/videos/${randomUUID()}`, body)).id;
}

export async function getFirstTabId(coach: Account): Promise<string> {
  return (await callApi(coach, 'GET', `/classrooms/${coach.userId}`)).tabs[0].id;
}

/** Adds a subscribers-only video to the coach's first tab. */
export async function addLesson(coach: Account, mediaId: string, fields = {}) {
  const id = randomUUID();
  const body = { title: 'Half guard', audience: 'subscribers', mediaId, ...fields };
  await callApi(coach, 'PUT', `/videos/${id}`, body);
  await callApi(coach, 'PUT', `/classroom/items/${id}`, { tabId: await getFirstTabId(coach) });
}

export function grantAccess(coach: Account, member: Account) {
  const body = { userIds: [member.userId], lastDate: getDate(30) };
  return callApi(coach, 'POST', '/subscribers/grants', body);
}

export async function openClassroom(app: AppDriver, account: Account) {
  await app.launch(account);
  await app.tapControl('Classroom', 'tab');
}

/** Taps `sourceLabel`, and answers the file chooser with `file`. */
export async function chooseFile(app: AppDriver, sourceLabel: string, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tapControl(sourceLabel);
  await (await chooser).setFiles(file);
}

export function getVideoProperty(app: AppDriver, name: keyof HTMLVideoElement) {
  return app.page.locator('video').evaluate((video, property) => video[property], name);
}
