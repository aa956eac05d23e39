import { createDispatcher, createPendingMechanic } from "../factories/accounts";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { failRequests, findText, tapButton } from "../support/page-actions";

test("a photo fitted, zoomed and failed", async ({ server, openApp }) => {
  const mechanic = await createPendingMechanic(server);
  const page = await openApp(
    await createDispatcher(server),
    `/applications/${mechanic.id}`,
  );
  const photo = page.getByRole("img", { name: "Identity photo" });

  await tapButton(page, "Enlarge Government ID");
  await expect(photo).toHaveAttribute("src", /^blob:/);
  await captureScreen(page, "photo-viewer/fitted");

  await tapButton(page, "Zoom in");
  await expect(photo).not.toBeInViewport({ ratio: 0.2 });
  await captureScreen(page, "photo-viewer/zoomed");

  await failRequests(page, "/photos/*");
  await tapButton(page, "Next");
  await expect(findText(page, "Could not load the photo")).toBeInViewport();
  await captureScreen(page, "photo-viewer/error");
});
