import { matchOption } from "./matchOption";

function isMatch(text, phrase, ignoredWords = []) {
  return matchOption(text, [{ value: true, phrases: [phrase] }], ignoredWords) === true;
}

it.each([
  ["READ DOCUMENT!", "read document"],
  ["¿Répète ?", "repete"],
  ["YARDIM", "yardım"],
  ["İptal", "iptal"],
  ["doc tai lieu", "đọc tài liệu"],
  ["sluchaj", "słuchaj"],
  ["ещё раз", "еще раз"],
  ["п'ять", "пʼять"],
  ["Կրկնի՛ր։", "կրկնիր"],
  ["ﾍﾙﾌﾟ。", "ヘルプ"],
  ["문서읽어줘", "문서 읽어 줘"],
  ["อ่าน เอกสาร", "อ่านเอกสาร"],
])("matches %s to the phrase %s", (text, phrase) => {
  expect(isMatch(text, phrase)).toBe(true);
});

it.each([
  ["ヘルフ", "ヘルプ"],
  ["หยด", "หยุด"],
  ["바", "방"],
])("keeps the marks that distinguish %s from %s", (text, phrase) => {
  expect(isMatch(text, phrase)).toBe(false);
});

it.each([
  ["请翻译", "翻译", "请"],
  ["翻訳してください。", "翻訳して", "ください"],
  ["แปลครับ", "แปล", "ครับ"],
  ["Lies bitte vor", "lies vor", "bitte"],
])("ignores the polite word in %s", (text, phrase, politeWord) => {
  expect(isMatch(text, phrase, [politeWord])).toBe(true);
});

it.each(["the bus stop", "stopwatch", "please", "", "?"])("does not take “%s” for “stop”", (text) => {
  expect(isMatch(text, "stop", ["the", "please"])).toBe(false);
});

describe("with phrases that differ only in accents", () => {
  const options = [
    { value: "stop", phrases: ["dừng"] },
    { value: "yes", phrases: ["đúng"] },
  ];

  it("tells them apart by their accents", () => {
    expect(matchOption("Đúng.", options, [])).toBe("yes");
  });

  it("does not guess when the accents are missing", () => {
    expect(matchOption("dung", options, [])).toBeNull();
  });
});
