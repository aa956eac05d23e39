import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fileSharingAdapter } from "./file-sharing-adapter";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function sharePdf(text) {
  return fileSharingAdapter.shareFile({
    fileName: "summary.pdf",
    mimeType: "application/pdf",
    bytes: Uint8Array.from(Buffer.from(text)),
  });
}

it("opens the share sheet with the file's name and type", async () => {
  await sharePdf("%PDF");

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/summary\.pdf$/),
    {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    },
  );
});

it("overwrites an earlier file of the same name", async () => {
  await sharePdf("%PDF first version");

  await sharePdf("%PDF second");

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe("%PDF second");
});

it("rejects when the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("sharing unavailable"));

  await expect(sharePdf("%PDF")).rejects.toThrow("sharing unavailable");
});
