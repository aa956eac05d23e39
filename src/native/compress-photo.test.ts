import { ImageManipulator } from "expo-image-manipulator";
import { compressPhoto } from "./compress-photo";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: "file:///compressed.jpg" })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);

  return { image, context };
}

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])(
  "limits the long edge of a %d × %d photo",
  async (width, height, expectedSize) => {
    const { context } = mockImage(width, height);

    await compressPhoto("file:///picked.jpg");

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it("does not enlarge a small photo", async () => {
  const { context } = mockImage(800, 600);

  await compressPhoto("file:///picked.jpg");

  expect(context.resize).not.toHaveBeenCalled();
});

it("re-encodes a small photo as JPEG", async () => {
  const { image } = mockImage(800, 600);

  const uri = await compressPhoto("file:///picked.heic");

  expect(image.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: "jpeg" }),
  );
  expect(uri).toBe("file:///compressed.jpg");
});

it("rejects a photo that cannot be decoded", async () => {
  const { context } = mockImage(800, 600);
  context.renderAsync.mockRejectedValueOnce(new Error("decoding failed"));

  await expect(compressPhoto("file:///picked.jpg")).rejects.toThrow(
    "decoding failed",
  );
});
