import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type {
  AddAircraftRequest,
  Aircraft,
  Job,
  UpdateAircraftRequest,
} from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import {
  flattenPages,
  usePagedQuery,
  type Page,
  type PagedQuery,
} from "./usePagedQuery";

const AIRCRAFT_LIST_KEY = [...queryKeys.aircraft, "list"];

function getAircraftKey(aircraftId: string): QueryKey {
  return [...queryKeys.aircraft, "detail", aircraftId];
}

function getAircraftJobsKey(aircraftId: string): QueryKey {
  return [...queryKeys.jobLists, "aircraft", aircraftId];
}

function findListedAircraft(aircraftId: string): Aircraft | undefined {
  const pages =
    queryClient.getQueryData<InfiniteData<Page<Aircraft>>>(AIRCRAFT_LIST_KEY);
  return (
    pages && flattenPages(pages).find((aircraft) => aircraft.id === aircraftId)
  );
}

function storeAircraft(aircraft: Aircraft): void {
  queryClient.setQueryData(getAircraftKey(aircraft.id), aircraft);
  refreshQueries(AIRCRAFT_LIST_KEY, getAircraftJobsKey(aircraft.id));
}

/** Most recently used first. */
export function useAircraftList(): PagedQuery<Aircraft> {
  return usePagedQuery({
    queryKey: AIRCRAFT_LIST_KEY,
    fetchPage: (cursor) => api.listAircraft({ query: { cursor } }),
  });
}

export function useAircraft(aircraftId: string): UseQueryResult<Aircraft> {
  return useQuery({
    queryKey: getAircraftKey(aircraftId),
    queryFn: () => api.getAircraft({ path: { id: aircraftId } }).then(getBody),
    placeholderData: () => findListedAircraft(aircraftId),
  });
}

export function useAircraftJobs(aircraftId: string): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: getAircraftJobsKey(aircraftId),
    fetchPage: (cursor) =>
      api.listAircraftJobs({ path: { id: aircraftId }, query: { cursor } }),
  });
}

export function useAddAircraft(): UseMutationResult<
  Aircraft,
  Error,
  AddAircraftRequest
> {
  return useMutation({
    mutationFn: (body) => api.addAircraft({ body }).then(getBody),
    onSuccess: storeAircraft,
  });
}

export function useUpdateAircraft(
  aircraftId: string,
): UseMutationResult<Aircraft, Error, UpdateAircraftRequest> {
  return useMutation({
    mutationFn: (body) =>
      api.updateAircraft({ path: { id: aircraftId }, body }).then(getBody),
    onSuccess: storeAircraft,
  });
}

export function useRemoveAircraft(
  aircraftId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.removeAircraft({ path: { id: aircraftId } }).then(getBody),
    onSuccess: () => refreshQueries(AIRCRAFT_LIST_KEY),
  });
}
