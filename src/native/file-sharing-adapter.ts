import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharingAdapter } from "../device/interfaces";

const IOS_TYPE_IDENTIFIERS = {
  "application/pdf": "com.adobe.pdf",
  "text/csv": "public.comma-separated-values-text",
};

export const fileSharingAdapter: FileSharingAdapter = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The file stays in the cache, because the receiving app can read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);

    await shareAsync(file.uri, {
      mimeType,
      UTI: IOS_TYPE_IDENTIFIERS[mimeType],
    });
  },
};
