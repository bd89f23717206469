import type { MessagePage, Room } from "../src/rooms/types";
import { callApi, createEmailAddress, readSignInCode } from "./support/accounts";
import { expect } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { getComposer, getMessage, mockScannedCodes, sendFromComposer, sendOverSocket, test } from "./support/rooms";

function buildNumberedTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Numer ${index + 1}.`);
}

test("a Polish member reads a Dutch message in Polish", { tag: "@acceptance-5" }, async ({ daan, kasia }) => {
  await daan.page.goto("/rooms");
  await getButton(daan.page, daan.t("rooms.create.title")).click();
  await daan.page.getByRole("textbox").fill("Family");
  await getButton(daan.page, daan.t("rooms.create.title")).click();
  const joinCode = await daan.page.getByText(/^[A-Z0-9]{6}$/).innerText();
  await kasia.page.goto("/rooms");
  await getButton(kasia.page, kasia.t("rooms.join.submit")).click();
  await kasia.page.getByRole("textbox").fill(`${joinCode.slice(0, 3)} ${joinCode.slice(3)}`.toLowerCase());
  await getButton(kasia.page, kasia.t("rooms.join.submit")).click();

  await sendFromComposer(daan, "Goedemorgen");

  await expect(getMessage(kasia.page, "[pl] Goedemorgen")).toBeVisible();
  await getButton(kasia.page, kasia.t("rooms.chat.showOriginal")).click();
  await expect(kasia.page.getByText("Goedemorgen", { exact: true })).toBeVisible();
});

test(
  "an unknown code is shown and announced as not found",
  { tag: "@acceptance-6" },
  async ({ daan, announcements }) => {
    const { page, t } = daan;
    await page.goto("/rooms/join");

    await page.getByRole("textbox").fill("ZZZZZZ");
    await getButton(page, t("rooms.join.submit")).click();

    await expect(page.getByText(t("errors.room_not_found"))).toBeVisible();
    await expect.poll(() => announcements).toContain(t("errors.room_not_found"));
  },
);

test("a removed member loses the room and cannot send", { tag: "@acceptance-7" }, async ({ daan, kasia, room }) => {
  await kasia.page.goto("/rooms");
  await kasia.page.getByRole("button", { name: room.name }).click();
  await getComposer(kasia).fill("Dzień dobry");
  await daan.page.goto(`/rooms/${room.id}`);

  await getButton(daan.page, daan.t("rooms.members.title")).click();
  await getButton(daan.page, daan.t("rooms.members.options", { name: "Kasia" })).click();
  await getButton(daan.page, daan.t("rooms.actions.removeMember.label")).click();
  await expect(daan.page.getByText(daan.t("rooms.actions.removeMember.consequence"))).toBeVisible();
  await getButton(daan.page, daan.t("rooms.actions.removeMember.label")).click();

  await expect(kasia.page.getByRole("heading", { name: kasia.t("errors.not_a_member") })).toBeVisible();
  await getButton(kasia.page, kasia.t("rooms.chat.send")).click();
  await expect(kasia.page.getByText(kasia.t("errors.not_a_member"))).toHaveCount(2);
  await expect(getComposer(kasia)).toHaveValue("Dzień dobry");
  await getButton(kasia.page, kasia.t("common.back")).click();
  await expect(kasia.page.getByText(kasia.t("rooms.list.emptyTitle"))).toBeVisible();
});

test("an offline message is pending, then sent", { tag: "@acceptance-11" }, async ({ daan, kasia, room }) => {
  await Promise.all([daan, kasia].map(({ page }) => page.goto(`/rooms/${room.id}`)));
  await expect(getComposer(daan)).toBeVisible();
  const message = getMessage(daan.page, "Tot straks");

  await daan.page.context().setOffline(true);
  await sendFromComposer(daan, "Tot straks");
  await expect(message).toContainText(daan.t("rooms.chat.pending"));
  await daan.page.context().setOffline(false);

  await expect(message).toHaveAccessibleName(new RegExp(daan.t("rooms.chat.sent")));
  await expect(getMessage(kasia.page, "[pl] Tot straks")).toBeVisible();
});

test("messages queued offline survive a restart and arrive in order", async ({ daan, kasia, room }) => {
  await Promise.all([daan, kasia].map(({ page }) => page.goto(`/rooms/${room.id}`)));
  await expect(getComposer(daan)).toBeVisible();
  await daan.page.context().setOffline(true);
  for (const text of ["Een", "Twee", "Drie"]) await sendFromComposer(daan, text);

  await daan.page.goto("about:blank");
  await daan.page.context().setOffline(false);
  await daan.page.goto("/");

  await expect(kasia.page.getByRole("article")).toHaveCount(3);
  const { messages } = await callApi<MessagePage>(kasia.page, kasia.account, "GET", `/rooms/${room.id}/messages`);
  expect(messages.map((message) => message.text)).toEqual(["Een", "Twee", "Drie"]);
});

test("a backlog of 250 messages is loaded and announced as one count", async ({ daan, kasia, room, announcements }) => {
  await sendOverSocket(kasia, room.id, ["Start"]);
  await daan.page.goto(`/rooms/${room.id}`);
  await expect(getMessage(daan.page, "Start")).toBeVisible();
  await daan.page.context().setOffline(true);
  await sendOverSocket(kasia, room.id, buildNumberedTexts(250));

  await daan.page.context().setOffline(false);

  await expect.poll(() => announcements).toContain(daan.t("rooms.newMessages", { count: 250 }));
  await expect(getMessage(daan.page, "Numer 250.")).toBeInViewport();
});

test("scrolling up loads earlier pages, and the jump returns to the newest", async ({ daan, kasia, room }) => {
  await sendOverSocket(kasia, room.id, buildNumberedTexts(70));
  await daan.page.goto(`/rooms/${room.id}`);
  await getMessage(daan.page, "Numer 70.").hover();

  await expect(async () => {
    await daan.page.mouse.wheel(0, -2000);
    await expect(getMessage(daan.page, "Numer 1.")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await getButton(daan.page, daan.t("rooms.chat.jumpToNewest")).click();

  await expect(getMessage(daan.page, "Numer 70.")).toBeInViewport();
});

test("a room opens at its first unread message", async ({ daan, kasia, room }) => {
  await sendOverSocket(kasia, room.id, buildNumberedTexts(40));
  const { messages } = await callApi<MessagePage>(daan.page, daan.account, "GET", `/rooms/${room.id}/messages`);
  await callApi(daan.page, daan.account, "POST", `/rooms/${room.id}/read`, { messageId: messages[19]?.id });

  await daan.page.goto(`/rooms/${room.id}`);

  await expect(getButton(daan.page, daan.t("rooms.chat.jumpToNewest"))).toBeVisible();
  await expect(getMessage(daan.page, "Numer 21.")).toBeInViewport();
});

test("the newest message stays in view when a keyboard takes half of the screen", async ({ daan, kasia, room }) => {
  await sendOverSocket(kasia, room.id, buildNumberedTexts(15));
  await daan.page.goto(`/rooms/${room.id}`);
  await sendFromComposer(daan, "Tot straks");
  await expect(getMessage(daan.page, "Tot straks")).toBeInViewport();
  await expect(getButton(daan.page, daan.t("rooms.chat.jumpToNewest"))).toBeHidden();

  await daan.page.setViewportSize({ width: 390, height: 422 });

  await expect(getMessage(daan.page, "Numer 11.")).not.toBeInViewport();
  await expect(getMessage(daan.page, "Tot straks")).toBeInViewport();
});

test("Home and the room list show a new message live", async ({ daan, kasia, room }) => {
  await daan.page.goto("/");

  await sendOverSocket(kasia, room.id, ["Powodzenia"]);

  await daan.page.getByRole("button", { name: daan.t("rooms.newMessages", { count: 1 }) }).click();
  await expect(daan.page.getByRole("button", { name: room.name })).toContainText("[nl] Powodzenia");
});

test("a scanned QR code opens the room", async ({ daan, kasia }) => {
  const room = await callApi<Room>(kasia.page, kasia.account, "POST", "/rooms", { name: "Night shift" });
  await mockScannedCodes(daan.page, [`tolka://join/${room.joinCode}`]);
  await daan.page.goto("/rooms");

  await getButton(daan.page, daan.t("rooms.join.submit")).click();
  await getButton(daan.page, daan.t("rooms.join.scan")).click();

  await expect(daan.page.getByRole("heading", { name: room.name })).toBeVisible();
});

test("an invite link opened while signed out continues after sign-in", async ({ page, t, kasia }) => {
  const room = await callApi<Room>(kasia.page, kasia.account, "POST", "/rooms", { name: "Night shift" });
  const email = createEmailAddress();
  await page.goto(`/join/${room.joinCode}`);

  await page.getByRole("textbox", { name: t("signIn.email") }).fill(email);
  await getButton(page, t("signIn.submit")).click();
  await expect(page.getByRole("heading", { name: t("verifyCode.title") })).toBeVisible();
  await page.getByRole("textbox", { name: t("verifyCode.code") }).fill(readSignInCode(email));
  await page.getByRole("textbox", { name: t("profileSetup.name") }).fill("Sanne");
  await getButton(page, t("profileSetup.submit")).click();
  await getButton(page, t("rooms.join.submit")).click();

  await expect(page.getByRole("heading", { name: room.name })).toBeVisible();
});

test("the owner hands the room over and leaves", async ({ daan, kasia, room }) => {
  const { page, t } = daan;
  await Promise.all([daan, kasia].map((user) => user.page.goto(`/rooms/${room.id}`)));

  await getButton(page, t("rooms.members.title")).click();
  await getButton(page, t("rooms.actions.transferOwnership.label")).click();
  await page.getByRole("button", { name: "Kasia" }).click();
  await getButton(page, t("rooms.actions.transferOwnership.label")).click();
  await getButton(page, t("rooms.actions.leaveRoom.label")).click();
  await expect(page.getByText(t("rooms.actions.leaveRoom.consequence"))).toBeVisible();
  await getButton(page, t("rooms.actions.leaveRoom.label")).click();

  await expect(page.getByText(t("rooms.list.emptyTitle"))).toBeVisible();
  await expect(getButton(kasia.page, kasia.t("rooms.invite.action"))).toBeVisible();
});
