import { normalizeSignInCode } from "./normalizeSignInCode";

it.each(["123456", "123 456", " 123-456\n", "１２３４５６", "123456 is your Tolka code"])(
  "reads %j as 123456",
  (text) => {
    expect(normalizeSignInCode(text)).toBe("123456");
  },
);
