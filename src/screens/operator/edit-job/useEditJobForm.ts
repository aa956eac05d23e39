import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import type { Job } from "../../../api/generated";
import { useEditJob } from "../../../api/posted-jobs";
import { pickEditedFields } from "../../../components/form/edited-fields";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  usePhotoUploads,
  type PhotoUploads,
} from "../../../components/photo/usePhotoUploads";
import {
  getFileNames,
  getPhotoKeys,
  replaceUploadedPhoto,
  type DraftPhoto,
} from "../../../store/post-job-draft";
import { formatPhoneNumber } from "../../../utils/text";
import { editableFieldsSchema } from "../post-job/post-job-schema";

type FormValues = z.input<typeof editableFieldsSchema>;
type Fields = z.output<typeof editableFieldsSchema>;

interface EditJobForm {
  form: UseFormReturn<FormValues, unknown, Fields>;
  submission: ReturnType<typeof useFormSubmission>;
  photos: DraftPhoto[];
  setPhotos: (photos: DraftPhoto[]) => void;
  uploads: PhotoUploads;
  isPhotoPending: boolean;
  isDirty: boolean;
}

const FIELDS_BY_API_NAME = {
  problem: "problem",
  aircraftType: "aircraftType",
  accessNote: "accessNote",
  contactPhone: "contactPhone",
} as const;

function getFields({
  problem,
  aircraftType,
  accessNote,
  contactPhone,
}: Job): Fields {
  return {
    problem,
    aircraftType,
    accessNote,
    contactPhone: contactPhone && formatPhoneNumber(contactPhone),
  };
}

/** Sends only what differs from the job as it was when the form opened. */
export function useEditJobForm(job: Job): EditJobForm {
  const navigation = useNavigation();
  const editJob = useEditJob(job.id);
  const [initialJob] = useState(job);
  const initialFields = getFields(initialJob);

  const form = useForm({
    resolver: zodResolver(editableFieldsSchema),
    defaultValues: {
      problem: initialFields.problem,
      aircraftType: initialFields.aircraftType ?? "",
      accessNote: initialFields.accessNote ?? "",
      contactPhone: initialFields.contactPhone ?? "",
    },
  });

  const [photos, setPhotos] = useState<DraftPhoto[]>(
    job.photoKeys.map((photoKey) => ({ photoKey })),
  );
  const uploads = usePhotoUploads(getFileNames(photos), (fileName, photoKey) =>
    setPhotos((currentPhotos) =>
      replaceUploadedPhoto(currentPhotos, fileName, photoKey),
    ),
  );
  const photoKeys = getPhotoKeys(photos);
  const arePhotosEdited = photoKeys.join() !== initialJob.photoKeys.join();
  const isPhotoPending = photoKeys.length < photos.length;

  async function saveEdit(fields: Fields): Promise<void> {
    const edit = {
      ...pickEditedFields(initialFields, fields),
      ...(arePhotosEdited && { photoKeys }),
    };
    if (Object.keys(edit).length > 0) {
      await editJob.mutateAsync(edit);
    }
    navigation.goBack();
  }

  return {
    form,
    submission: useFormSubmission(form, saveEdit, FIELDS_BY_API_NAME),
    photos,
    setPhotos,
    uploads,
    isPhotoPending,
    isDirty: form.formState.isDirty || arePhotosEdited || isPhotoPending,
  };
}
