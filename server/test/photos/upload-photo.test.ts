import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { LIMITS } from "../../src/limits.ts";
import {
  createImage,
  listPhotoFiles,
  postPhoto,
  uploadPhoto,
} from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context, useProductionRateLimits } from "../support/test-server.ts";

/** Uploads `image`, downloads it again and returns the metadata of the download. */
async function getStoredMetadata(image, query = {}) {
  const operator = await createOperator();
  const key = await uploadPhoto(operator, image);
  const download = await getSuccessBody(
    operator.client.get(`/photos/${key}`).query(query),
  );

  return sharp(download).metadata();
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

function insertBytesBeforeScan(jpeg) {
  const scanOffset = jpeg.indexOf(START_OF_SCAN_MARKER);
  return Buffer.concat([
    jpeg.subarray(0, scanOffset),
    Buffer.alloc(3),
    jpeg.subarray(scanOffset),
  ]);
}

/** Some phones write zeros for the last three bytes of the scan header. */
function clearScanParameters(jpeg) {
  const lengthOffset = jpeg.indexOf(START_OF_SCAN_MARKER) + 2;
  const headerEndOffset = lengthOffset + jpeg.readUInt16BE(lengthOffset);
  return Buffer.from(jpeg).fill(0, headerEndOffset - 3, headerEndOffset);
}

describe("POST /photos", () => {
  it("writes both sizes before it returns the key", async () => {
    const key = await uploadPhoto(await createOperator());

    expect(await listPhotoFiles(key)).toHaveLength(2);
  });

  it.each(["jpeg", "png", "webp"])(
    "stores a %s image as JPEG",
    async (format) => {
      const metadata = await getStoredMetadata(createImage().toFormat(format));

      expect(metadata.format).toBe("jpeg");
    },
  );

  it.each([
    [3_200, 2_400, "full", 1_600, 1_200],
    [2_400, 3_200, "full", 1_200, 1_600],
    [640, 480, "full", 640, 480],
    [640, 480, "thumbnail", 480, 360],
  ])(
    "serves %i × %i pixels at size %s as %i × %i",
    async (width, height, size, expectedWidth, expectedHeight) => {
      const metadata = await getStoredMetadata(
        createImage({ width, height }).jpeg(),
        { size },
      );

      expect(metadata).toMatchObject({
        width: expectedWidth,
        height: expectedHeight,
      });
    },
  );

  it("accepts the 8160 × 6144 pixels of a 50-megapixel camera", async () => {
    const image = createImage({ width: 8_160, height: 6_144 }).jpeg();

    expect(await getStoredMetadata(image)).toMatchObject({ width: 1_600 });
  });

  it.each([
    ["extraneous bytes before a marker", insertBytesBeforeScan],
    ["invalid scan parameters", clearScanParameters],
  ])("accepts a JPEG with %s", async (_name, addFault) => {
    const file = addFault(await createImage().jpeg().toBuffer());

    const response = await postPhoto(await createOperator(), file);

    expect(response.status).toBe(201);
  });

  it("applies the EXIF orientation", async () => {
    const image = createImage({ width: 64, height: 48 })
      .withMetadata({ orientation: 6 })
      .jpeg();

    expect(await getStoredMetadata(image)).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  it("drops GPS tags", async () => {
    const image = createImage()
      .withExif({
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "39/1 51/1 42/1" },
      })
      .jpeg();

    expect(await getStoredMetadata(image)).not.toHaveProperty("exif");
  });

  it.each([
    [LIMITS.maxPhotoBytes, 201],
    [LIMITS.maxPhotoBytes + 1, 413],
  ])(
    "responds to a file of %i bytes with %i",
    async (byteCount, expectedStatus) => {
      const response = await postPhoto(
        await createOperator(),
        await createPaddedJpeg(byteCount),
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("refuses more than 51 megapixels from the header alone", async () => {
    const file = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(5_101, frameHeaderOffset + 5);
    file.writeUInt16BE(10_000, frameHeaderOffset + 7);

    const response = await postPhoto(await createOperator(), file);

    expect(response.body).toMatchObject({
      status: 413,
      title: "Use a photo of at most 51 megapixels",
    });
  });

  it.each([
    [
      "SVG",
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    ["GIF", () => createImage().gif().toBuffer()],
    ["TIFF", () => createImage().tiff().toBuffer()],
    ["text", () => Buffer.from("not an image")],
    ["empty", () => Buffer.alloc(0)],
  ])("refuses %s content with 415", async (_name, createFile) => {
    const response = await postPhoto(
      await createOperator(),
      await createFile(),
    );

    expect(response.body).toMatchObject({
      status: 415,
      code: "unsupported_photo",
    });
  });

  it.each(["jpeg", "png", "webp"])(
    "refuses a truncated %s file with 415",
    async (format) => {
      const file = await createImage({ width: 800, height: 600 })
        .toFormat(format)
        .toBuffer();

      const response = await postPhoto(
        await createOperator(),
        file.subarray(0, file.length / 2),
      );

      expect(response.status).toBe(415);
    },
  );

  it.each([
    ["no body", (request) => request],
    [
      "another field name",
      (request) => request.attach("image", Buffer.from("x"), "photo.jpg"),
    ],
    [
      "an incomplete multipart body",
      (request) =>
        request.type("multipart/form-data; boundary=x").send("--x\r\n"),
    ],
  ])("refuses a request with %s", async (_name, addBody) => {
    const operator = await createOperator();

    const response = await addBody(operator.client.post("/photos"));

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: "file" }],
    });
  });

  it("refuses a user's 201st photo of the day", async () => {
    useProductionRateLimits();
    const operator = await createOperator();
    await Promise.all(
      Array.from({ length: 200 }, () =>
        context.rateLimiter.consumeQuota("photosPerUser", operator.id),
      ),
    );

    const response = await postPhoto(
      operator,
      await createImage().jpeg().toBuffer(),
    );

    expect(response.status).toBe(429);
  });
});
