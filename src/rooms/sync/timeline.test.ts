import { buildMessage, buildMessages, buildRoom, PENDING_TRANSLATION, TOMBSTONE } from "../../../test/roomFactories";
import {
  createTimeline,
  findLastContiguousMessage,
  isTimelineObsolete,
  MAX_PERSISTED_JSON_LENGTH,
  mergeMessages,
  prependPage,
  trimTimeline,
} from "./timeline";

function buildPage(messages) {
  return { messages, hasMore: false, historyVersion: 0 };
}

function buildTimeline(messages) {
  return createTimeline(buildPage(messages), "en");
}

it("keeps a translation when the pending version arrives late", () => {
  const timeline = buildTimeline([buildMessage(1)]);

  expect(mergeMessages(timeline, [buildMessage(1, PENDING_TRANSLATION)])).toEqual(timeline);
});

it("keeps a tombstone when the erased message arrives late", () => {
  const timeline = buildTimeline([buildMessage(1, TOMBSTONE)]);

  expect(mergeMessages(timeline, [buildMessage(1)])).toEqual(timeline);
});

it("resumes from the message before a gap", () => {
  const timeline = buildTimeline([buildMessage(7), buildMessage(8), buildMessage(10)]);

  expect(findLastContiguousMessage(timeline).sequence).toBe(8);
});

it("ignores an older page that is not adjacent", () => {
  const timeline = buildTimeline([buildMessage(7)]);

  expect(prependPage(timeline, buildPage(buildMessages(3)))).toBe(timeline);
});

it("trims to the newest messages that fit in storage", () => {
  const timeline = trimTimeline(buildTimeline(buildMessages(1000)));

  expect(JSON.stringify(timeline).length).toBeLessThan(1.1 * MAX_PERSISTED_JSON_LENGTH);
  expect(findLastContiguousMessage(timeline).sequence).toBe(1000);
});

it.each([
  ["a new history version", { historyVersion: 1 }, "en"],
  ["a new home language", {}, "nl"],
  ["a backlog of 1,000 messages", { lastSequence: 1001 }, "en"],
])("is obsolete after %s", (_, position, language) => {
  expect(isTimelineObsolete(buildTimeline([buildMessage(1)]), buildRoom(position), language)).toBe(true);
});
