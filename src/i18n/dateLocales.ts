import bg from "dayjs/locale/bg";
import ca from "dayjs/locale/ca";
import de from "dayjs/locale/de";
import en from "dayjs/locale/en";
import es from "dayjs/locale/es";
import fr from "dayjs/locale/fr";
import hu from "dayjs/locale/hu";
import hy from "dayjs/locale/hy-am";
import id from "dayjs/locale/id";
import it from "dayjs/locale/it";
import ja from "dayjs/locale/ja";
import ko from "dayjs/locale/ko";
import lv from "dayjs/locale/lv";
import nl from "dayjs/locale/nl";
import pl from "dayjs/locale/pl";
import pt from "dayjs/locale/pt";
import ro from "dayjs/locale/ro";
import ru from "dayjs/locale/ru";
import th from "dayjs/locale/th";
import tr from "dayjs/locale/tr";
import uk from "dayjs/locale/uk";
import vi from "dayjs/locale/vi";
import zh from "dayjs/locale/zh-cn";
import type { LangCode } from "../api/types";

export const DATE_LOCALES: Record<LangCode, ILocale> = {
  en,
  nl,
  vi,
  fr,
  de,
  es,
  pt,
  zh,
  ja,
  ko,
  th,
  id,
  pl,
  ro,
  uk,
  hu,
  ru,
  bg,
  lv,
  tr,
  it,
  ca,
  hy,
};
