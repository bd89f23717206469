import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { CODE_LENGTH } from "../../api/limits";
import { getErrorMessage } from "../../i18n/i18n";
import { Button } from "../../ui/Button";
import { CodeField } from "../../ui/CodeField";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollContent } from "../../ui/ScrollContent";
import { Text } from "../../ui/Text";
import { joinRoom } from "../api";
import { LabeledDivider } from "../LabeledDivider";
import { normalizeJoinCode, parseJoinCode } from "./joinCodes";

/** Each platform's keyboard with Latin letters, whichever script the user normally types. */
const LATIN_KEYBOARD_TYPE = Platform.OS === "ios" ? "ascii-capable" : "visible-password";

export function JoinRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const join = useMutation({ mutationFn: joinRoom, onError: (error) => setErrorMessage(getErrorMessage(error)) });

  function changeText(text: string): void {
    setTypedText(text);
    // The cells cannot show a seventh character.
    setErrorMessage(normalizeJoinCode(text).length > CODE_LENGTH ? t("rooms.join.invalidCode") : null);
  }

  function submitCode(): void {
    const joinCode = parseJoinCode(typedText);
    setErrorMessage(joinCode ? null : t("rooms.join.invalidCode"));
    if (!joinCode || join.isPending) return;
    join.mutate(joinCode, { onSuccess: (room) => router.replace(`/rooms/${room.id}`) });
  }

  return (
    <Screen header={<ScreenHeader title={t("rooms.join.title")} />}>
      <ScrollContent>
        <Text color="textSecondary">{t("rooms.join.description")}</Text>
        <CodeField
          label={t("rooms.invite.code")}
          keyboardType={LATIN_KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoFocus
          returnKeyType="go"
          value={typedText}
          code={normalizeJoinCode(typedText)}
          errorMessage={errorMessage}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
        />
        <Button label={t("rooms.join.submit")} isWorking={join.isPending} onPress={submitCode} />
        <LabeledDivider>{t("rooms.join.or")}</LabeledDivider>
        <Button
          label={t("rooms.join.scan")}
          icon={QrCodeIcon}
          iconWeight="bold"
          tone="neutral"
          onPress={() => router.navigate("/rooms/scan")}
        />
      </ScrollContent>
    </Screen>
  );
}
