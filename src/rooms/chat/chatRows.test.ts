import { buildProfile } from "../../../test/factories";
import { buildMessage, buildMessages, buildRoom, FROM_SANNE, TOMBSTONE } from "../../../test/roomFactories";
import { createTimeline } from "../sync/timeline";
import { buildChatRows } from "./chatRows";

function buildRows(messages, roomOverrides) {
  const timeline = createTimeline({ messages, historyVersion: 0 }, "en");
  return buildChatRows({ timeline, entries: [], reader: buildProfile(), roomAtOpen: buildRoom(roomOverrides) });
}

function getTypes(rows) {
  return rows.map((row) => row.type);
}

it("starts each day with a divider", () => {
  const rows = buildRows([...buildMessages(2), buildMessage(3, { sentAt: "2027-01-05T09:00:00Z" })]);

  expect(getTypes(rows)).toEqual(["day", "incoming", "incoming", "day", "incoming"]);
});

it("puts the unread divider before the first unread message of another member", () => {
  const messages = [buildMessage(1), buildMessage(2, FROM_SANNE), buildMessage(3)];

  const rows = buildRows(messages, { lastReadSequence: 1, unreadCount: 1 });

  expect(getTypes(rows)).toEqual(["day", "incoming", "outgoing", "unread", "incoming"]);
});

it("hides tombstones", () => {
  expect(getTypes(buildRows([buildMessage(1, TOMBSTONE), buildMessage(2)]))).toEqual(["day", "incoming"]);
});

it("groups a sender's consecutive messages", () => {
  expect(buildRows(buildMessages(2)).at(-1).isFirstInGroup).toBe(false);
});

it.each([{ senderId: "user-piotr" }, { sourceLang: "de" }, { sentAt: "2027-01-04T09:05:00Z" }])(
  "starts a new group at %j",
  (difference) => {
    expect(buildRows([buildMessage(1), buildMessage(2, difference)]).at(-1).isFirstInGroup).toBe(true);
  },
);
