import { useMutation } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Trans, useTranslation } from "react-i18next";
import { CODE_LENGTH } from "../api/limits";
import { getErrorMessage } from "../i18n/i18n";
import { Button } from "../ui/Button";
import { CodeField } from "../ui/CodeField";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";
import { showErrorToast, showToast } from "../ui/toast";
import { requestSignInCode, verifySignInCode } from "./api";
import { normalizeSignInCode } from "./normalizeSignInCode";

export function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/sign-in" />;

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <Text role="heading" variant="title">
          {t("verifyCode.title")}
        </Text>
        <Text color="textSecondary">
          <Trans i18nKey="verifyCode.description" values={{ email }} components={{ bold: <Text weight="bold" /> }} />
        </Text>
        <CodeForm email={email} />
      </ScrollContent>
    </Screen>
  );
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const verification = useMutation({ mutationFn: (enteredCode: string) => verifySignInCode(email, enteredCode) });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: handleCodeSent,
    onError: showErrorToast,
  });

  function handleCodeSent(): void {
    changeCode("");
    showToast(t("verifyCode.sent"));
  }

  function changeCode(text: string): void {
    const nextCode = normalizeSignInCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <>
      <CodeField
        label={t("verifyCode.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        value={code}
        code={code}
        onChangeText={changeCode}
        errorMessage={verification.error && getErrorMessage(verification.error)}
      />
      <Button
        label={t("common.continue")}
        disabled={code.length < CODE_LENGTH}
        isWorking={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button
        label={t("verifyCode.resend")}
        tone="primarySoft"
        variant="text"
        isWorking={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </>
  );
}
