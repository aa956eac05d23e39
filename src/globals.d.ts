declare module "*.webp" {
  const assetId: number;
  export default assetId;
}

/** React Native's `FormData` also takes a file by URI, which the DOM declaration omits. */
interface FormData {
  append(name: string, value: import("./device/interfaces").UploadPart): void;
}
