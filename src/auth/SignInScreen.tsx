import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorCode } from "../api/errors";
import { getErrorMessage } from "../i18n/i18n";
import { Button } from "../ui/Button";
import { Logo } from "../ui/Logo";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { requestSignInCode } from "./api";
import { Greetings } from "./Greetings";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Screen footer={<EmailForm />}>
      <ScrollContent>
        <View style={isNarrowLayout ? styles.smallLogo : styles.logo}>
          <Logo size={isNarrowLayout ? 56 : 96} />
        </View>
        <Text role="heading" variant="display">
          {t("signIn.title")}
        </Text>
        <Text color="textSecondary">{t("signIn.description")}</Text>
        {!isNarrowLayout && <Greetings />}
      </ScrollContent>
    </Screen>
  );
}

function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState("");
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_, sentEmail) => router.navigate({ pathname: "/verify-code", params: { email: sentEmail } }),
  });
  const isEmailInvalid = getErrorCode(error) === "invalid_request";

  function changeEmail(text: string): void {
    setEmail(text);
    if (error) reset();
  }

  function submitEmail(): void {
    if (!isPending) mutate(email.trim());
  }

  return (
    <>
      <TextField
        label={t("signIn.email")}
        placeholder={t("signIn.emailPlaceholder")}
        icon={EnvelopeSimpleIcon}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        errorMessage={isEmailInvalid ? t("signIn.invalidEmail") : error && getErrorMessage(error)}
      />
      <Button label={t("signIn.submit")} isWorking={isPending} onPress={submitEmail} style={styles.submitButton} />
      <Text variant="small" color="textSecondary" style={styles.footnote}>
        {t("signIn.noPassword")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: "12%", paddingBottom: spacing.md },
  smallLogo: { paddingTop: spacing.xl },
  submitButton: { marginVertical: spacing.xs },
  footnote: { textAlign: "center" },
});
