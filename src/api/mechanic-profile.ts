import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import { getProblem } from "./errors";
import type {
  EditApplicationRequest,
  MechanicApplicationRequest,
  MechanicProfile,
  UpdateMechanicProfileRequest,
} from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

const PROFILE_KEY = [...queryKeys.mechanic, "profile"];

async function fetchMechanicProfile(): Promise<MechanicProfile | null> {
  try {
    return await api.getMechanicProfile().then(getBody);
  } catch (error) {
    if (getProblem(error)?.code === "not_found") {
      return null;
    }
    throw error;
  }
}

/** The status, base, radius and qualifications decide which jobs the mechanic can see. */
function storeMechanicProfile(profile: MechanicProfile): void {
  queryClient.setQueryData(PROFILE_KEY, profile);
  refreshQueries(
    queryKeys.mechanic,
    queryKeys.publicMechanic,
    queryKeys.jobLists,
  );
}

/** The signed-in mechanic's own profile. `data` is null until they have applied. */
export function useMechanicProfile(): UseQueryResult<MechanicProfile | null> {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: fetchMechanicProfile });
}

export function useUpdateMechanicProfile(): UseMutationResult<
  MechanicProfile,
  Error,
  UpdateMechanicProfileRequest
> {
  return useMutation({
    mutationFn: (body) => api.updateMechanicProfile({ body }).then(getBody),
    onSuccess: storeMechanicProfile,
  });
}

export function useSubmitApplication(): UseMutationResult<
  MechanicProfile,
  Error,
  MechanicApplicationRequest
> {
  return useMutation({
    mutationFn: (body) => api.submitApplication({ body }).then(getBody),
    onSuccess: storeMechanicProfile,
  });
}

export function useEditApplication(): UseMutationResult<
  MechanicProfile,
  Error,
  EditApplicationRequest
> {
  return useMutation({
    mutationFn: (body) => api.editApplication({ body }).then(getBody),
    onSuccess: storeMechanicProfile,
  });
}
