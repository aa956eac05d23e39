import { Readable } from "node:stream";
import { crc32 } from "node:zlib";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createImage, postPhoto } from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A small PNG whose IHDR chunk declares another size. Decoding it would give 415. */
async function createPngWithHeaderSize(width, height) {
  const file = await createImage().png().toBuffer();
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);

  return file;
}

function corruptFile(file, changes) {
  const corruptedFile = Buffer.from(file);
  for (const [offset, byte] of changes) {
    corruptedFile[offset % file.length] = byte;
  }

  return corruptedFile;
}

function getPeakMemoryMegabytes() {
  return process.resourceUsage().maxRSS / 1024;
}

it.each([
  [50_000, 50_000, "Use a photo of at most 51 megapixels"],
  [1_000_000, 50, "Use a photo of at most 20,000 pixels a side"],
  [1, 20_001, "Use a photo of at most 20,000 pixels a side"],
])(
  "refuses a PNG of %i × %i pixels without decoding it",
  async (width, height, title) => {
    const file = await createPngWithHeaderSize(width, height);

    const response = await postPhoto(await createOperator(), file);

    expect(response.body).toMatchObject({ status: 413, title });
  },
);

it.each([
  [20_000, 1],
  [1, 20_000],
])("accepts a PNG of %i × %i pixels", async (width, height) => {
  const file = await createImage({ width, height }).png().toBuffer();

  const response = await postPhoto(await createOperator(), file);

  expect(response.status).toBe(201);
});

it("refuses a 500 MB upload without buffering it", async () => {
  const operator = await createOperator();
  const file = Readable.from(Array(500).fill(Buffer.alloc(BYTES_PER_MEGABYTE)));
  const initialPeakMegabytes = getPeakMemoryMegabytes();

  const response = await postPhoto(operator, file);

  expect(response.status).toBe(413);
  expect(getPeakMemoryMegabytes() - initialPeakMegabytes).toBeLessThan(250);
});

it.each(["jpeg", "png", "webp"])(
  "responds to no corrupted %s file with a server error",
  async (format) => {
    const operator = await createOperator();
    const file = await createImage().toFormat(format).toBuffer();
    const changeLists = fc.sample(
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 }),
      { seed: 1, numRuns: 20 },
    );

    const responses = await Promise.all(
      changeLists.map((changes) =>
        postPhoto(operator, corruptFile(file, changes)),
      ),
    );

    expect(
      responses.map(({ status }) => status).filter((status) => status >= 500),
    ).toEqual([]);
  },
);
