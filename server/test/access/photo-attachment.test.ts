import { describe, expect, it } from "vitest";
import {
  createApprovedApplicant,
  patchProfile,
  resubmitApplication,
} from "../factories/applications.ts";
import { createMatchedBudgetJob, postJob } from "../factories/jobs.ts";
import { emitMessage } from "../factories/messages.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";

async function attachToMessage(mechanic, photoKey) {
  const { job } = await createMatchedBudgetJob({ mechanic });
  const { error } = await emitMessage(mechanic, job, { photoKey });

  return { body: error };
}

const ATTACH_FUNCTIONS = {
  photoKeys: (operator, key) => postJob(operator, { photoKeys: [key] }),
  idDocKey: (mechanic, key) => resubmitApplication(mechanic, { idDocKey: key }),
  selfieKey: (mechanic, key) =>
    resubmitApplication(mechanic, { selfieKey: key }),
  profilePhotoKey: (mechanic, key) =>
    patchProfile(mechanic, { profilePhotoKey: key }),
  photoKey: attachToMessage,
};

describe("attaching a photo", () => {
  it.each([
    ["photoKeys", createOperator],
    ["idDocKey", createApprovedApplicant],
    ["selfieKey", createApprovedApplicant],
    ["profilePhotoKey", createApprovedApplicant],
    ["photoKey", createApprovedApplicant],
  ])("refuses another user's key in %s", async (field, createCaller) => {
    const otherUserKey = await uploadPhoto(await createOperator());

    const response = await ATTACH_FUNCTIONS[field](
      await createCaller(),
      otherUserKey,
    );

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it.each(["profilePhotoKey", "photoKey"])(
    "refuses the mechanic's own ID image in %s",
    async (field) => {
      const mechanic = await createApprovedApplicant();

      const response = await ATTACH_FUNCTIONS[field](
        mechanic,
        mechanic.application.idDocKey,
      );

      expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
    },
  );
});
