import { screen, userEvent } from "@testing-library/react-native";
import { createProblemError, mockRoute } from "../../../test/support/mock-api";
import { renderScreen } from "../../../test/support/render-screen";
import { getDeviceId } from "../../session/device-id";
import { CodeScreen } from "./CodeScreen";

/** Returns the mock of the route, which refuses every code. */
function renderCodeScreen() {
  renderScreen(CodeScreen, { email: "ops@example.com" });

  return mockRoute("POST /auth/verify").mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_code",
      title: "Invalid code",
    }),
  );
}

function setInputText(text) {
  return userEvent.paste(screen.getByLabelText("Sign-in code"), text);
}

it("sends a pasted code without its space", async () => {
  const verifyRoute = renderCodeScreen();

  await setInputText("012 345");
  await screen.findByText("Invalid code");

  expect(verifyRoute.mock.lastCall[0].body.code).toBe("012345");
});

it("sends the URLs of the accepted terms and privacy policy", async () => {
  const verifyRoute = renderCodeScreen();

  await setInputText("012345");
  await screen.findByText("Invalid code");

  expect(verifyRoute.mock.lastCall[0].body.acceptedPolicies).toEqual({
    termsUrl: "https://rampside.example/terms",
    privacyUrl: "https://rampside.example/privacy",
  });
});

it.each(["7", "654321"])(
  "replaces a refused code with the appended digits %s",
  async (digits) => {
    renderCodeScreen();
    await setInputText("012345");
    await screen.findByText("Invalid code");

    await setInputText(`012345${digits}`);

    expect(await screen.findByDisplayValue(digits)).toBeOnTheScreen();
  },
);

it("asks for the missing digits of an incomplete code", async () => {
  const verifyRoute = renderCodeScreen();
  await setInputText("012");

  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(screen.getByText("Enter all 6 digits")).toBeOnTheScreen();
  expect(verifyRoute).not.toHaveBeenCalled();
});

it("offers a new code beside an invalid one, during the resend countdown", async () => {
  renderCodeScreen();
  mockRoute("POST /auth/request-code");
  await setInputText("012345");

  await userEvent.press(await screen.findByText("Send a new code"));

  expect(
    await screen.findByText(/We sent a new 6-digit code/),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Invalid code")).toBeNull();
});

it("submits and requests codes with the same deviceId", async () => {
  const verifyRoute = renderCodeScreen();
  const requestRoute = mockRoute("POST /auth/request-code");
  await setInputText("012345");

  await userEvent.press(await screen.findByText("Send a new code"));
  await screen.findByText(/We sent a new/);

  const deviceId = await getDeviceId();
  expect(verifyRoute.mock.lastCall[0].body.deviceId).toBe(deviceId);
  expect(requestRoute.mock.lastCall[0].body.deviceId).toBe(deviceId);
});
