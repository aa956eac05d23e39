import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useIsOffline } from "../../api/connectivity";
import { isNetworkError } from "../../api/errors";
import { uploadPhoto } from "../../api/photos";
import { useDeviceAdapters } from "../../device/device-adapters";

interface UploadState {
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
}

export interface PhotoUploads {
  getUploadState: (fileName: string) => UploadState;
  retryUpload: (fileName: string) => void;
  /** Deletes the stored file, and ignores the result of its upload. */
  discardUpload: (fileName: string) => void;
  isUploading: boolean;
  /** The error of the first failed upload. */
  uploadError: Error | null;
}

const INITIAL_STATE: UploadState = { progress: 0, error: null };

/** Uploads each of `fileNames`, and again when the signal returns. A file is deleted after `onUploaded` has stored its key. */
export function usePhotoUploads(
  fileNames: string[],
  onUploaded: (fileName: string, photoKey: string) => Promise<void> | void,
): PhotoUploads {
  const { photos } = useDeviceAdapters();
  const isOffline = useIsOffline();
  const startedFileNames = useRef(new Set<string>());
  const [statesByFileName, setStatesByFileName] = useState<
    Record<string, UploadState>
  >({});

  function getUploadState(fileName: string): UploadState {
    return statesByFileName[fileName] ?? INITIAL_STATE;
  }

  function updateUploadState(
    fileName: string,
    changes: Partial<UploadState>,
  ): void {
    setStatesByFileName((states) => ({
      ...states,
      [fileName]: { ...INITIAL_STATE, ...states[fileName], ...changes },
    }));
  }

  async function sendFile(fileName: string): Promise<void> {
    const photoKey = await uploadPhoto(photos, fileName, (progress) =>
      updateUploadState(fileName, { progress }),
    );

    if (startedFileNames.current.has(fileName)) {
      await onUploaded(fileName, photoKey);
      photos.deletePhoto(fileName);
    }
  }

  function startUpload(fileName: string): void {
    startedFileNames.current.add(fileName);
    sendFile(fileName).catch((error: Error) =>
      updateUploadState(fileName, { error }),
    );
  }

  const startNewUpload = useEffectEvent((fileName: string) => {
    if (!startedFileNames.current.has(fileName)) {
      startUpload(fileName);
    }
  });

  useEffect(() => {
    fileNames.forEach((fileName) => startNewUpload(fileName));
  }, [fileNames]);

  function retryUpload(fileName: string): void {
    updateUploadState(fileName, INITIAL_STATE);
    startUpload(fileName);
  }

  const retryInterruptedUploads = useEffectEvent(() =>
    fileNames
      .filter((fileName) => isNetworkError(getUploadState(fileName).error))
      .forEach(retryUpload),
  );

  useEffect(() => {
    if (!isOffline) {
      retryInterruptedUploads();
    }
  }, [isOffline]);

  const states = fileNames.map(getUploadState);

  return {
    getUploadState,
    retryUpload,
    discardUpload(fileName) {
      startedFileNames.current.delete(fileName);
      photos.deletePhoto(fileName);
    },
    isUploading: states.some(({ error }) => error === null),
    uploadError: states.find(({ error }) => error !== null)?.error ?? null,
  };
}
