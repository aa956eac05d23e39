import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequestCode, useVerifyCode } from "../src/session/auth";
import { getBody, httpClient } from "../src/api/client";
import { RequestErrorBanner } from "../src/components/screen";
import { Avatar, ListRow, Sheet, TextButton } from "../src/components/ui";
import { useSheet } from "../src/hooks/useSheet";
import { useSessionStore } from "../src/api/session-store";
import { spacing } from "../src/theme";

interface TestAccount {
  email: string;
  displayName: string;
  description: string;
}

async function readSignInCode(email: string): Promise<string> {
  const { data } = await httpClient.get<{ items: { subject: string }[] }>(
    "/dev/emails",
    { params: { to: email } },
  );
  const code = data.items
    .map(({ subject }) => subject.match(/^\d{6}/)?.[0])
    .find(Boolean);
  if (code === undefined) {
    throw new Error(`the dev inbox has no sign-in code for ${email}`);
  }

  return code;
}

function AccountMenu(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { openSheet, sheetProps } = useSheet();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  // The server can still be seeding when the app opens.
  const accounts = useQuery({
    queryKey: ["testAccounts"],
    queryFn: () =>
      httpClient.get<{ items: TestAccount[] }>("/dev/accounts").then(getBody),
    retry: true,
  }).data?.items;

  const signIn = useMutation({
    async mutationFn(email: string) {
      await requestCode.mutateAsync({ email });
      await verifyCode.mutateAsync({
        email,
        code: await readSignInCode(email),
      });
    },
  });

  if (!accounts?.length) {
    return null;
  }

  return (
    <View style={[styles.launcher, { top: insets.top + spacing.sm }]}>
      <TextButton
        label="Test accounts"
        icon="flask-outline"
        size="small"
        onPress={openSheet}
      />
      <Sheet title="Test accounts" {...sheetProps}>
        {signIn.isError && (
          <RequestErrorBanner
            error={signIn.error}
            onRetry={() => signIn.mutate(signIn.variables)}
          />
        )}
        {accounts.map(({ email, displayName, description }) => (
          <ListRow
            key={email}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={description}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </Sheet>
    </View>
  );
}

/** Offers the seeded accounts while signed out. It signs in with a real emailed code. */
export function TestAccountPicker(): ReactElement | null {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return isSignedIn ? null : <AccountMenu />;
}

const styles = StyleSheet.create({
  launcher: { position: "absolute", right: spacing.lg },
});
