import type { Profile } from "../../src/api/types";
import { buildMessage, buildRoom, FAILED_TRANSLATION, PENDING_TRANSLATION, ROOM_ID } from "../../test/roomFactories";
import { signIn } from "../support/accounts";
import { API_URL } from "../support/environment";
import { test as base, expect } from "../support/fixtures";
import { getButton, holdTalkButton } from "../support/interactions";
import { buildLongContent, buildTypicalContent, mockRooms } from "../support/mockRooms";
import { getComposer, getMessage, mockScannedCodes, sendFromComposer } from "../support/rooms";

const ROOM_PATH = `/rooms/${ROOM_ID}`;

const test = base.extend<{ profile: Profile }>({
  profile: [
    async ({ page, language }, provide) => provide((await signIn(page, { homeLanguage: language })).profile),
    { auto: true },
  ],
});

test("room list before it has loaded", async ({ page, t, checkScreen }) => {
  await page.route(`${API_URL}/rooms`, () => {});
  await page.goto("/rooms");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await checkScreen("rooms-loading");

  await page.route(`${API_URL}/rooms`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("rooms-error");
});

test("creating the first room", async ({ page, t, checkScreen }) => {
  await page.goto("/rooms");
  await expect(page.getByText(t("rooms.list.emptyTitle"))).toBeVisible();
  await checkScreen("rooms-empty");

  await getButton(page, t("rooms.create.title")).click();
  await page.getByRole("textbox").fill("Family");
  await checkScreen("rooms-create");

  await getButton(page, t("rooms.create.title")).click();
  await expect(getButton(page, t("rooms.invite.action"))).toBeVisible();
  await checkScreen("room-new");

  await getButton(page, t("rooms.invite.action")).click();
  await checkScreen("room-invite");

  await getButton(page, t("rooms.actions.replaceCode.label")).click();
  await checkScreen("room-invite-new-code");
});

test("joining", async ({ page, t, checkScreen }) => {
  await mockScannedCodes(page, ["https://example.com/menu"]);
  await page.goto("/rooms/join");
  await page.getByRole("textbox").fill("ZZZZZZ");
  await getButton(page, t("rooms.join.submit")).click();
  await expect(page.getByText(t("errors.room_not_found"))).toBeVisible();
  await checkScreen("rooms-join-unknown-code");

  await getButton(page, t("rooms.join.scan")).click();
  await expect(page.getByText(t("rooms.join.notAnInvite"))).toBeVisible();
  await checkScreen("rooms-join-scan");

  await page.goto("/join/K7M4QX");
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen("rooms-join-link");
});

test("room and members", async ({ page, profile, t, checkScreen }) => {
  await mockRooms(page, buildTypicalContent(profile));
  await page.goto("/rooms");
  await expect(page.getByText("Family")).toBeVisible();
  await checkScreen("rooms-list");

  await page.getByText("Family").click();
  await getMessage(page, "Minh").getByText(t("rooms.chat.showOriginal")).click();
  await checkScreen("room");

  await getButton(page, t("rooms.members.title")).click();
  await checkScreen("room-members");

  await getButton(page, t("rooms.members.options", { name: "Kasia" })).click();
  await checkScreen("room-member-options");

  await getButton(page, t("rooms.actions.removeMember.label")).click();
  await checkScreen("room-member-remove");
});

test("room with unsent messages", async ({ page, context, profile, t, checkScreen }) => {
  await mockRooms(page, buildTypicalContent(profile));
  await page.goto(ROOM_PATH);
  await sendFromComposer({ page, t }, "Just bread, thanks");
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await context.setOffline(true);
  await sendFromComposer({ page, t }, "I’m on the train now");
  await expect(page.getByText(t("rooms.sendFailed"))).toBeHidden();
  await checkScreen("room-offline");

  await getComposer({ page, t }).fill("See you soon");
  await page.route(`${API_URL}/rooms`, (route) => route.fulfill({ json: [] }));
  await context.setOffline(false);
  await expect(page.getByText(t("errors.not_a_member"))).toBeVisible();
  await checkScreen("room-removed");
});

test("room with unfinished translations and dictation", async ({ page, language, profile, t, checkScreen }) => {
  const messages = [
    buildMessage(1, { senderId: "user-ana", senderName: "Ana", text: "OK", sourceLang: language, translations: {} }),
    buildMessage(2, { ...FAILED_TRANSLATION, text: "No dobra" }),
    buildMessage(3, { ...PENDING_TRANSLATION, text: "Mam coś przynieść?" }),
  ];
  await mockRooms(page, { ...buildTypicalContent(profile), rooms: [buildRoom({ lastSequence: 3 })], messages });
  await page.route("**/transcriptions", (route) => route.abort());
  await page.goto(ROOM_PATH);

  await holdTalkButton(getButton(page, t("rooms.chat.dictate")));
  await checkScreen("room-dictating");

  await page.mouse.up();
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await checkScreen("room-dictation-failed");
});

test("empty room of another owner", async ({ page, t, checkScreen }) => {
  await mockRooms(page, { rooms: [buildRoom({ joinCode: null })], messages: [], members: [] });
  await page.route("**/members", (route) => route.abort());
  await page.goto(ROOM_PATH);
  await expect(page.getByText(t("rooms.noMessages"))).toBeVisible();
  await checkScreen("room-empty");

  await getButton(page, t("rooms.members.title")).click();
  await checkScreen("room-members-error");
});

test("long content", async ({ page, profile, t, checkScreen }) => {
  await mockRooms(page, buildLongContent(profile));
  await page.goto("/");
  await expect(page.getByText("99+")).toBeVisible();
  await checkScreen("rooms-long-home");

  await page.getByText("99+").click();
  await checkScreen("rooms-long-list");

  await page.getByText("Night shift").click();
  await expect(page.getByRole("article")).toBeVisible();
  await checkScreen("rooms-long-message");

  await getComposer({ page, t }).fill("Too long. ".repeat(201));
  await checkScreen("rooms-long-draft");

  await getButton(page, t("rooms.members.title")).click();
  await checkScreen("rooms-long-members");
});

test.describe("with permissions denied", () => {
  test.use({ permissions: [] });

  test("scanner and dictation", async ({ page, profile, t, checkScreen }) => {
    await mockRooms(page, buildTypicalContent(profile));
    await page.goto("/rooms/scan");
    await expect(page.getByRole("link", { name: t("common.openSettings") })).toBeVisible();
    await checkScreen("rooms-join-camera-denied");

    await page.goto(ROOM_PATH);
    await getButton(page, t("rooms.chat.dictate")).click({ delay: 100 });
    await expect(page.getByText(t("microphone.denied"))).toBeVisible();
    await checkScreen("room-microphone-denied");
  });
});
