/** Creates posts and reports through the API. */
import * as api from '@runback/core/api/posts';
import type { Listener } from '@runback/dev/server/apiClient';
import type { World } from './world';

interface Identified {
  id: string;
}

/** Markup, i18next syntax, emoji, right-to-left text and significant whitespace. */
export const MIXED_TEXT = '<b>bold</b> &amp; {{name}} $t(common.back)\n🔥👩🏾‍🎤  ألبوم رائع! שלום';

export function postReview(user: Listener, album: Identified, body = 'A review') {
  return user.call(api.saveReview, { params: album, body: { body } });
}

export function postThread(user: Listener, album: Identified, body = 'A thread') {
  return user.call(api.createThread, { params: album, body: { body } });
}

export function postReply(user: Listener, post: Identified, body = 'A reply') {
  return user.call(api.createReply, { params: post, body: { body } });
}

export function reportAsSpam(user: Listener, post: Identified) {
  return user.call(api.reportPost, { params: post, body: { reason: 'spam' } });
}

/** Sends concurrent reports from `reporterCount` new accounts, and returns those accounts. */
export async function reportFromNewAccounts(world: World, post: Identified, reporterCount: number) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => world.listener()));
  await Promise.all(reporters.map((reporter) => reportAsSpam(reporter, post)));
  return reporters;
}
