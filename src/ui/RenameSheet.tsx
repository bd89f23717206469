import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { isValidLength } from "../api/limits";
import { getErrorMessage } from "../i18n/i18n";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

type Props = {
  title: string;
  currentName: string;
  maxLength: number;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Edits one name. The sheet closes once the name is saved, and keeps the text if saving fails. */
export function RenameSheet(props: Props): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ title, currentName, maxLength, saveName, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(currentName);
  const { mutate, error, isPending } = useMutation({ mutationFn: saveName });
  const isNameValid = isValidLength(name, maxLength);

  function submitName(): void {
    if (isNameValid) mutate(name, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        label={title}
        isLabelVisible={false}
        autoFocus
        enterKeyHint="done"
        characterLimit={maxLength}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        errorMessage={isNameValid ? error && getErrorMessage(error) : t("common.invalidLength", { max: maxLength })}
      />
      <Button label={t("common.save")} disabled={!isNameValid} isWorking={isPending} onPress={submitName} />
    </>
  );
}
