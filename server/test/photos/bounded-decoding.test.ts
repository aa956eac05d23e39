import sharp from "sharp";
import { afterEach, expect, it, vi } from "vitest";
import { encodePhoto } from "../../src/modules/photos/encode-photo.ts";

function createPng(edgePixels) {
  return sharp({
    create: {
      width: edgePixels,
      height: edgePixels,
      channels: 3,
      background: "orange",
    },
  })
    .png()
    .toBuffer();
}

const largeFile = await createPng(2_100);
const smallFile = await createPng(64);

/** Returns the number of sharp pipelines that were running as each one started. */
function recordConcurrency() {
  const { toBuffer } = sharp.prototype;
  const activeCounts = [];
  let activeCount = 0;

  vi.spyOn(sharp.prototype, "toBuffer").mockImplementation(function () {
    activeCounts.push(++activeCount);
    return toBuffer.call(this).finally(() => activeCount--);
  });

  return activeCounts;
}

afterEach(() => vi.restoreAllMocks());

it("decodes one large image at a time", async () => {
  const activeCounts = recordConcurrency();

  await Promise.all([largeFile, largeFile, largeFile].map(encodePhoto));

  expect(Math.max(...activeCounts)).toBe(1);
});

it("encodes a small image before a backlog of large ones ends", async () => {
  const backlog = Promise.all(Array(6).fill(largeFile).map(encodePhoto));

  const firstResult = await Promise.race([
    backlog.then(() => "backlog"),
    encodePhoto(smallFile).then(() => "small image"),
  ]);
  await backlog;

  expect(firstResult).toBe("small image");
});
