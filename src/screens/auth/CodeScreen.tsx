import { useState, type ReactElement } from "react";
import { useRequestCode, useVerifyCode } from "../../session/auth";
import { getErrorMessage, getProblem, isRefusal } from "../../api/errors";
import { LIMITS } from "../../api/generated/limits";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../components/screen";
import {
  Button,
  FieldMessage,
  Row,
  Text,
  TextButton,
} from "../../components/ui";
import type { ScreenProps } from "../../navigation/routes";
import { AuthIntro } from "./AuthIntro";
import { CodeInput } from "./CodeInput";
import { InvalidCodeNotice } from "./InvalidCodeNotice";
import { ResendCodeButton } from "./ResendCodeButton";

export function CodeScreen({
  navigation,
  route,
}: ScreenProps<"Code">): ReactElement {
  const { email } = route.params;
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const [code, setCode] = useState("");
  const [resendCount, setResendCount] = useState(0);
  const [lengthError, setLengthError] = useState<string>();

  const codeError = isRefusal(verifyCode.error)
    ? getErrorMessage(verifyCode.error)
    : lengthError;
  const isCodeInvalid = getProblem(verifyCode.error)?.code === "invalid_code";

  function submitCode(): void {
    if (code.length === LIMITS.signInCodeLength) {
      verifyCode.mutate({ email, code });
    } else {
      setLengthError(`Enter all ${LIMITS.signInCodeLength} digits`);
    }
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }

    setCode(nextCode);
    setLengthError(undefined);
    verifyCode.reset();
    if (nextCode.length === LIMITS.signInCodeLength) {
      verifyCode.mutate({ email, code: nextCode });
    }
  }

  function resendCode(): void {
    changeCode("");
    requestCode.mutate(
      { email },
      { onSuccess: () => setResendCount(resendCount + 1) },
    );
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <AuthIntro icon="mail-unread-outline" title="Check your email">
          {`We sent a ${resendCount > 0 ? "new " : ""}6-digit code to\n`}
          <Text>{email}</Text>
        </AuthIntro>

        <CodeInput
          code={code}
          onChange={changeCode}
          isInvalid={codeError !== undefined}
        />
        {isCodeInvalid ? (
          <InvalidCodeNotice
            message={getErrorMessage(verifyCode.error)}
            isSending={requestCode.isPending}
            onSendNewCode={resendCode}
          />
        ) : (
          <FieldMessage error={codeError} />
        )}
        {!codeError && (
          <RequestErrorBanner error={verifyCode.error} onRetry={submitCode} />
        )}
        <Button
          label="Sign in"
          isBusy={verifyCode.isPending}
          onPress={submitCode}
        />

        <Row justify="space-between" wrap>
          <ResendCodeButton
            key={resendCount}
            isHidden={isCodeInvalid}
            isBusy={requestCode.isPending}
            onResend={resendCode}
          />
          <TextButton label="Change email" onPress={navigation.goBack} />
        </Row>
        <RequestErrorBanner error={requestCode.error} onRetry={resendCode} />
      </ScrollContent>
    </Screen>
  );
}
