import type { TFunction } from "i18next";
import type { ComponentProps, ReactNode } from "react";
import { countCharacters, MAX_TEXT_LENGTH } from "../api/limits";
import { TextField } from "../ui/TextField";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & { t: TFunction };

/** The field for text to translate. `t` words it for the person who types. */
export function SourceTextField({ t, errorMessage, ...fieldProps }: Props): ReactNode {
  const isTooLong = countCharacters(fieldProps.value) > MAX_TEXT_LENGTH;

  return (
    <TextField
      label={t("translation.text")}
      isLabelVisible={false}
      placeholder={t("translation.textPlaceholder")}
      multiline
      characterLimit={MAX_TEXT_LENGTH}
      errorMessage={isTooLong ? t("common.invalidLength", { max: MAX_TEXT_LENGTH }) : errorMessage}
      {...fieldProps}
    />
  );
}
