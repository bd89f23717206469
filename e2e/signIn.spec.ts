import { createEmailAddress, readSignInCode, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { createTranslator } from "./support/translator";

const FEATURES = ["conversation", "voice", "photo", "rooms", "listen", "settings"] as const;

test("a new Dutch user reaches an empty app", { tag: "@acceptance-1" }, async ({ page, t }) => {
  const email = createEmailAddress();
  const translateToDutch = createTranslator("nl");
  await page.goto("/");

  await page.getByRole("textbox", { name: t("signIn.email") }).fill(` ${email.toUpperCase()} `);
  await getButton(page, t("signIn.submit")).click();
  await expect(page.getByRole("heading", { name: t("verifyCode.title") })).toBeVisible();
  await page.getByRole("textbox", { name: t("verifyCode.code") }).fill(readSignInCode(email));
  await page.getByRole("textbox", { name: t("profileSetup.name") }).fill("Sanne");
  await page.getByRole("combobox").selectOption("nl");
  await getButton(page, translateToDutch("profileSetup.submit")).click();

  for (const feature of FEATURES)
    await expect(getButton(page, translateToDutch(`home.${feature}.title`))).toBeVisible();
  await getButton(page, translateToDutch("home.rooms.title")).click();
  await expect(page.getByText(translateToDutch("rooms.list.emptyTitle"))).toBeVisible();
  await getButton(page, translateToDutch("common.back")).click();
  await getButton(page, translateToDutch("home.history")).click();
  await expect(page.getByText(translateToDutch("history.emptyTitle"))).toBeVisible();
});

test("every Home tile has a name and a role, in visual order", { tag: "@acceptance-10" }, async ({ page, t }) => {
  await signIn(page);

  await page.goto("/");

  const expectedTree = FEATURES.map((feature) => `- button "${t(`home.${feature}.title`)}"`).join("\n");
  await expect(page.locator("body")).toMatchAriaSnapshot(expectedTree);
});
