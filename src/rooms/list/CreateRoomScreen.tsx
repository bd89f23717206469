import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { isValidLength } from "../../api/limits";
import { getErrorMessage } from "../../i18n/i18n";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollContent } from "../../ui/ScrollContent";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { createRoom } from "../api";
import { MAX_ROOM_NAME_LENGTH } from "../limits";

export function CreateRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const creation = useMutation({ mutationFn: createRoom, onError: (error) => setErrorMessage(getErrorMessage(error)) });

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
  }

  function submitName(): void {
    const isValid = isValidLength(name, MAX_ROOM_NAME_LENGTH);
    setErrorMessage(isValid ? null : t("common.invalidLength", { max: MAX_ROOM_NAME_LENGTH }));
    if (!isValid || creation.isPending) return;
    creation.mutate(name, { onSuccess: (room) => router.replace(`/rooms/${room.id}`) });
  }

  return (
    <Screen header={<ScreenHeader title={t("rooms.create.title")} />}>
      <ScrollContent>
        <Text color="textSecondary">{t("rooms.create.description")}</Text>
        <TextField
          label={t("rooms.create.name")}
          placeholder={t("rooms.create.namePlaceholder")}
          autoFocus
          returnKeyType="done"
          value={name}
          characterLimit={MAX_ROOM_NAME_LENGTH}
          errorMessage={errorMessage}
          onChangeText={changeName}
          onSubmitEditing={submitName}
        />
        <Button label={t("rooms.create.title")} isWorking={creation.isPending} onPress={submitName} />
      </ScrollContent>
    </Screen>
  );
}
